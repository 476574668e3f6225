import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { eventUrl } from '../../lib/sharing/addresses';
import { copyText, shareLink } from '../../lib/sharing/shareLink';
import { LinkControls } from '../invitations/LinkControls';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The link that brings guests: a private event's invitation, or a public event's page. */
export function EventSharing({ event }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.sharing' });
  if (event.visibility === 'private') return <LinkControls event={event} />;

  const url = eventUrl(event.id);
  return (
    <Card padding="m">
      <Row>
        <Text variant="label" tone="link" selectable fill>
          {url}
        </Text>
        <IconButton icon={Copy} label={t('copy')} onPress={() => copyText(url)} />
      </Row>
      <Button icon={Share} label={t('share')} onPress={() => shareLink({ title: event.title, url })} />
    </Card>
  );
}
