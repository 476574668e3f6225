import { useTranslation } from 'react-i18next';
import { useCounts } from '../../lib/staff/useConsole';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { CountBadge } from '../ui/CountBadge';
import { LinkRow } from '../ui/LinkRow';
import { ErrorNotice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { QUEUE_GROUPS, QUEUES } from './queues';
import { useQueueSummary } from './useQueueSummary';

/** What the rail is to a desk. */
export function QueueMenu() {
  const { t } = useTranslation();
  const summaryOf = useQueueSummary();
  const { show } = useConsoleNavigation();
  return (
    <>
      <ErrorNotice error={useCounts().error} />
      {Object.entries(QUEUE_GROUPS).map(([group, queues]) => (
        <RowGroup key={group} title={t(`staff.groups.${group}`)}>
          {queues.map((queue) => {
            const { count, ...words } = summaryOf(queue);
            const waits = group === 'waiting';
            return (
              <LinkRow
                key={queue}
                icon={QUEUES[queue].icon}
                tone={waits ? 'lantern' : 'link'}
                onPress={() => show(queue)}
                {...words}
              >
                {waits && <CountBadge count={count} />}
              </LinkRow>
            );
          })}
        </RowGroup>
      ))}
    </>
  );
}
