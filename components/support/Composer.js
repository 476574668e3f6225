import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { usePicturePicking } from '../../lib/images/privatePictures';
import { size } from '../../lib/theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Attachment } from './Attachment';

/** The bar under a thread, for a `useMessageDraft`. */
export function Composer({ draft, label }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const picking = usePicturePicking((picture) => draft.change({ picture }));
  return (
    <>
      <ErrorNotice error={draft.fault ?? draft.sending.error} />
      {draft.picture && <Attachment draft={draft} />}
      <Row style={styles.bar}>
        <IconButton icon={ImagePlus} label={t('addPicture')} onPress={() => picking.mutate()} />
        <Input
          multiline
          label={label}
          placeholder={`${label}…`}
          value={draft.body}
          style={styles.box}
          inputStyle={styles.input}
          onChangeText={(body) => draft.change({ body })}
        />
        <IconButton
          icon={SendHorizontal}
          kind="filled"
          label={t('send')}
          busy={draft.sending.isPending}
          onPress={() => draft.submit()}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-end' },
  box: { flex: 1, minHeight: size.touch },
  input: {
    minHeight: size.touch - 2,
    maxHeight: 130,
    paddingVertical: 10,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
