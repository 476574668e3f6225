import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useUnbarGuest } from '../../lib/door/useTicketActions';
import { holderName } from '../../lib/door/wording';
import { toast } from '../../lib/feedback/toast';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ErrorNotice, Notice } from '../ui/Notice';

export function UnbarPanel({ eventId, ticket, onUnbarred }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.unbar' });
  const name = holderName(ticket);
  const unbar = useUnbarGuest(eventId, ticket, () => {
    onUnbarred();
    toast(t('done', { name }));
  });

  return (
    <Column gap="s">
      <Notice icon={UserRoundX} tone="waiting" message={t('notice', { name })} />
      <ErrorNotice error={unbar.error} />
      <Button kind="outlined" label={t('action')} busy={unbar.isPending} onPress={() => unbar.mutate()} />
    </Column>
  );
}
