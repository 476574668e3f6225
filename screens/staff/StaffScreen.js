import { useTranslation } from 'react-i18next';
import { Desk } from '../../components/staff/Desk';
import { QueueMenu } from '../../components/staff/QueueMenu';
import { QueuePane } from '../../components/staff/QueuePane';
import { QUEUES } from '../../components/staff/queues';
import { Screen } from '../../components/ui/Screen';
import { refreshConsole } from '../../lib/staff/useConsole';
import { useIsDesk } from '../../lib/staff/useConsoleNavigation';

/** `/staff`, `/staff/<queue>` or `/staff/<queue>/<id>`: three panes at a desk, one at a time on a phone. */
export default function StaffScreen({ route }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff' });
  const { queue, id } = Object.hasOwn(QUEUES, route.params?.queue) ? route.params : {};

  if (useIsDesk()) return <Desk queue={queue ?? 'reports'} id={id} />;
  if (!queue) {
    return (
      <Screen title={t('title')} onRefresh={refreshConsole}>
        <QueueMenu />
      </Screen>
    );
  }

  const { File } = QUEUES[queue];
  return (
    <Screen title={t(`queues.${queue}.title`)} scroll={false} onRefresh={refreshConsole}>
      {id && File ? <File key={id} id={id} /> : <QueuePane key={queue} queue={queue} />}
    </Screen>
  );
}
