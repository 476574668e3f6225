import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useProfile } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { useConsoleNavigation } from '../../lib/staff/useConsoleNavigation';
import { color, radius, size, space, tint } from '../../lib/theme/tokens';
import { toTab } from '../../navigation/toTab';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { Column, Row } from '../ui/Layout';
import { Mark } from '../ui/Mark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QUEUE_GROUPS, QUEUES } from './queues';
import { useQueueSummary } from './useQueueSummary';

function RailLink({ icon, title, count, current, onPress }) {
  const format = useFormat();
  const tone = current ? 'lantern' : 'secondary';
  return (
    <Touchable aria-current={current} style={[styles.link, current && styles.current]} onPress={onPress}>
      <Icon icon={icon} tone={tone} />
      <Text variant="strong" tone={tone} fill>
        {title}
      </Text>
      {count > 0 && (
        <Text variant="labelStrong" tone={tone}>
          {format.cappedCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

export function Rail({ current }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const summaryOf = useQueueSummary();
  const { show } = useConsoleNavigation();
  return (
    <ScrollView role="navigation" style={styles.rail} contentContainerStyle={styles.content}>
      <Row gap="m">
        <Mark size={48} />
        <Column fill>
          <Text variant="heading" role="none">
            Lampion
          </Text>
          <Text variant="caps" tone="secondary">
            {t('staff.title')}
          </Text>
        </Column>
      </Row>
      {Object.entries(QUEUE_GROUPS).map(([group, queues]) => (
        <Column key={group} gap="xs">
          <Text variant="caps" tone="secondary" style={styles.group}>
            {t(`staff.groups.${group}`)}
          </Text>
          {queues.map((queue) => (
            <RailLink
              key={queue}
              icon={QUEUES[queue].icon}
              current={queue === current}
              onPress={() => show(queue)}
              {...summaryOf(queue)}
            />
          ))}
        </Column>
      ))}
      <Column gap="s" style={styles.foot}>
        <RailLink icon={ArrowLeft} title={t('staff.backToApp')} onPress={() => navigation.dispatch(toTab('Profile'))} />
        <IconRow
          leading={<Avatar person={profile} />}
          title={profile.name}
          detail={t('common.team')}
          style={styles.me}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    width: 232,
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: color.card,
    borderRightWidth: 1,
    borderColor: color.hairline,
  },
  content: { flexGrow: 1, gap: space.xxl, padding: space.l, paddingTop: space.xl },
  group: { paddingHorizontal: space.m, paddingBottom: space.xs },
  link: {
    minHeight: size.touch,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  current: { backgroundColor: tint.lantern },
  foot: { marginTop: 'auto' },
  me: { paddingTop: space.l, borderTopWidth: 1, borderColor: color.hairline },
});
