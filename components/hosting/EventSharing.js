import { eventUrl } from '../../lib/sharing/addresses';
import { WaysToShare } from '../events/WaysToShare';
import { LinkControls } from '../invitations/LinkControls';
import { Card } from '../ui/Card';

/** The link that brings guests: a private event's invitation, or a public event's page. */
export function EventSharing({ event }) {
  if (event.visibility === 'private') return <LinkControls event={event} shareKind="filled" />;
  return (
    <Card>
      <WaysToShare kind="filled" title={event.title} url={eventUrl(event.id)} />
    </Card>
  );
}
