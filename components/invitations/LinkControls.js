import Copy from 'lucide-react-native/icons/copy';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import QrIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import { toast } from '../../lib/feedback/toast';
import { useChangeLink, useEventLink } from '../../lib/invitations/useEventLink';
import { invitationUrl } from '../../lib/sharing/addresses';
import { copyText, shareLink } from '../../lib/sharing/shareLink';
import { space } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconRow } from '../ui/IconRow';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Bone, Placeholder } from '../ui/Placeholder';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const useLinkWords = () => useTranslation(undefined, { keyPrefix: 'event.link' }).t;

function WaysToShare({ title, url, kind }) {
  const t = useLinkWords();
  const [showingQr, setShowingQr] = useState(false);
  return (
    <>
      <Text variant="label" tone="link" selectable>
        {url}
      </Text>
      <Row>
        <Button
          kind={kind}
          icon={Share}
          label={t('share')}
          style={styles.wide}
          onPress={() => shareLink({ title, url })}
        />
        <IconButton kind="outlined" icon={Copy} label={t('copy')} onPress={() => copyText(url)} />
        <IconButton kind="outlined" icon={QrIcon} label={t('showQr')} onPress={() => setShowingQr(true)} />
      </Row>
      <Sheet title={t('qrTitle')} visible={showingQr} onClose={() => setShowingQr(false)}>
        <QrCode value={url} size={260} label={t('qrLabel')} />
        <Text tone="secondary" centred>
          {t('qrHint', { title })}
        </Text>
      </Sheet>
    </>
  );
}

function WaysToChange({ eventId, isOn }) {
  const t = useLinkWords();
  const { mutate, isPending, variables } = useChangeLink(eventId);

  async function change(name) {
    const question = { title: t(`${name}.title`), message: t(`${name}.message`), confirmLabel: t(`${name}.label`) };
    if (name === 'enable' || (await askToConfirm(question)))
      mutate(name, { onSuccess: () => toast(t(`${name}.done`)) });
  }

  const action = (name) => ({
    label: t(`${name}.label`),
    busy: isPending && variables === name,
    onPress: () => change(name),
  });
  if (!isOn) return <Button kind="outlined" {...action('enable')} />;
  return (
    <Row spread wrap gap={null} style={styles.quiet}>
      <Button kind="plain" small {...action('replace')} />
      <Button kind="plain" small tone="bad" {...action('disable')} />
    </Row>
  );
}

/** What an organiser can do with a private event's link. `shareKind` is its Share button's. */
export function LinkControls({ event, shareKind = 'outlined' }) {
  const { t: translate } = useTranslation();
  const t = useLinkWords();
  const { data: link, error, refetch } = useEventLink(event.id);

  if (!link) {
    return error ? (
      <ErrorNotice error={error} title={t('on')}>
        <Button kind="outlined" small label={translate('common.retry')} onPress={() => refetch()} />
      </ErrorNotice>
    ) : (
      <Placeholder>
        <Bone height={200} round="card" />
      </Placeholder>
    );
  }
  return (
    <Card>
      {link.token ? (
        <>
          <IconRow icon={Link2} tone="link" title={t('on')} detail={t('opened', { count: link.openedCount })} />
          <WaysToShare kind={shareKind} title={event.title} url={invitationUrl(link.token)} />
        </>
      ) : (
        <IconRow icon={Link2Off} tone="secondary" title={t('off')} detail={t('offDetail')} />
      )}
      <WaysToChange eventId={event.id} isOn={Boolean(link.token)} />
    </Card>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 }, quiet: { margin: -space.s } });
