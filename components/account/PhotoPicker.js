import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../lib/feedback/toast';
import { pickPicture, redrawPicture } from '../../lib/images/pictures';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

async function pickPortrait() {
  const picture = await pickPicture();
  return picture && redrawPicture(picture, { maxEdge: 384, aspect: 1 });
}

export function PhotoPicker({ name, photo, onChange }) {
  const { t } = useTranslation();
  const picking = useMutation({
    mutationFn: pickPortrait,
    onSuccess: (portrait) => portrait && onChange({ uri: portrait.uri }),
    onError: toastError,
  });
  return (
    <Column centred gap="xs">
      <Avatar person={{ name }} uri={photo?.uri} size={96} />
      <Row wrap>
        <Button
          kind="plain"
          small
          icon={ImagePlus}
          label={t(photo ? 'account.form.changePhoto' : 'account.form.addPhoto')}
          onPress={() => picking.mutate()}
        />
        {photo && (
          <Button
            kind="plain"
            small
            tone="secondary"
            label={t('account.form.removePhoto')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Column>
  );
}
