import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import { toast } from '../../lib/feedback/toast';
import { useChangeLink, useEventLink } from '../../lib/invitations/useEventLink';
import { invitationUrl } from '../../lib/sharing/addresses';
import { space } from '../../lib/theme/tokens';
import { WaysToShare } from '../events/WaysToShare';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Bone, Placeholder } from '../ui/Placeholder';

const useLinkWords = () => useTranslation(undefined, { keyPrefix: 'event.link' }).t;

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

const styles = StyleSheet.create({ quiet: { margin: -space.s } });
