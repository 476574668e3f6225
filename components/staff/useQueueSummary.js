import { useTranslation } from 'react-i18next';
import { useCounts } from '../../lib/staff/useConsole';
import { QUEUES } from './queues';

/** `summaryOf(queue)` gives its `title`, its `count` and a `detail` in words. Figures are left out until known. */
export function useQueueSummary() {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.queues' });
  const counts = useCounts().data;
  return (queue) => {
    const figure = QUEUES[queue].count;
    const count = counts?.[figure];
    const detail = (counts || !figure) && t(`${queue}.detail`, { count });
    return { title: t(`${queue}.title`), count, detail };
  };
}
