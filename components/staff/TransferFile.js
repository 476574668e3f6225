import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { refreshConsole, useTransferFile } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { EventCard } from './cards';
import { DecisionButton } from './DecisionButton';
import { Actions, FilePane, FileState } from './FilePane';
import { PersonRow } from './PersonRow';

function Cause({ lastError }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.transfer' });
  if (!lastError || lastError === 'payout_held') {
    return <Notice icon={Hourglass} tone="waiting" message={t(lastError ? 'held' : 'slow')} />;
  }
  return <Notice icon={CircleAlert} tone="bad" title={t('lastError')} message={lastError} />;
}

function Transfer({ transfer: { id, kind, amountCents, attempts, lastError, event, person, at } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.transfer' });
  const format = useFormat();
  const { follow } = useConsoleNavigation();
  const footer = (
    <Actions>
      <DecisionButton name="retryTransfer" main input={{ transferId: id }} />
    </Actions>
  );
  return (
    <FilePane footer={footer}>
      <Column gap="xs">
        <Text variant="title" aria-level={2}>
          {t(kind, { amount: format.money(amountCents) })}
        </Text>
        <Text tone="secondary">{`${format.moment(at)} · ${t('attempts', { count: attempts })}`}</Text>
      </Column>
      <Cause lastError={lastError} />
      <RowGroup>
        <PersonRow person={person} detail={t('recipient')} />
      </RowGroup>
      <EventCard item={{ event }} onPress={() => follow('events', event.id)} />
      <Text tone="secondary">{t('safe')}</Text>
    </FilePane>
  );
}

function Settled() {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.transfer' });
  // The job settles it in its own time, after which it must leave the queue too.
  useEffect(() => void refreshConsole(), []);
  return (
    <FilePane>
      <EmptyState title={t('settled')} message={t('settledDetail')} />
    </FilePane>
  );
}

export const TransferFile = ({ id }) => (
  <FileState query={useTransferFile(id)}>
    {(transfer) => (transfer ? <Transfer transfer={transfer} /> : <Settled />)}
  </FileState>
);
