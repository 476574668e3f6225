import { useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshConsole } from '../../lib/staff/useConsole';
import { color, size, space } from '../../lib/theme/tokens';
import { Header } from '../ui/Header';
import { Column } from '../ui/Layout';
import { Mark } from '../ui/Mark';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { QueuePane } from './QueuePane';
import { QUEUES } from './queues';
import { Rail } from './Rail';
import { useQueueSummary } from './useQueueSummary';

/** The console on a wide screen: rail, queue and file. */
export function Desk({ queue, id }) {
  const { t } = useTranslation();
  const { title, detail } = useQueueSummary()(queue);
  const { File } = QUEUES[queue];
  const { key } = useRoute();
  const followedALink = useNavigationState(({ routes }) => routes.find(({ name }) => name === 'Staff')?.key !== key);
  return (
    <Screen title={title} header={false} scroll={false}>
      <View style={styles.panes}>
        <Rail current={queue} />
        <View style={[styles.queue, File ? styles.besideFile : styles.alone]}>
          <Header title={title} leave={followedALink ? 'back' : null} onRefresh={refreshConsole} />
          <Text tone="secondary" style={styles.detail}>
            {detail}
          </Text>
          <QueuePane key={queue} queue={queue} selectedId={id} />
        </View>
        {File && (
          <Column fill role="region" aria-label={t('staff.file')} style={!id && styles.blank}>
            {id ? <File key={id} id={id} /> : <Mark size={96} />}
          </Column>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  queue: { paddingTop: space.s, paddingHorizontal: space.s },
  besideFile: { width: 408, borderRightWidth: 1, borderColor: color.hairline },
  alone: { flex: 1, maxWidth: size.grid },
  detail: { minHeight: 22, marginTop: -space.m, marginBottom: space.s, paddingHorizontal: space.page },
  blank: { alignItems: 'center', justifyContent: 'center', opacity: 0.25 },
});
