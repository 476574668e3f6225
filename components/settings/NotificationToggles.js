import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { useMutedTopics } from '../../lib/preferences/useMutedTopics';
import { Column } from '../ui/Layout';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { PushPrompt } from './PushPrompt';

const TOPIC_ICONS = { bookings: Ticket, reminders: Bell, hosting: ChartColumn, support: MessagesSquare };

export function NotificationToggles({ profile }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.notifications' });
  const { isOn, turn } = useMutedTopics(profile);
  const topics = Object.keys(TOPIC_ICONS).filter((topic) => topic !== 'hosting' || profile.hosts);
  return (
    <Column gap="s">
      <RowGroup title={t('title')}>
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`${topic}.title`)}
            detail={t(`${topic}.detail`)}
            value={isOn(topic)}
            onChange={(on) => turn(topic, on)}
          />
        ))}
      </RowGroup>
      <Text variant="label" tone="secondary">
        {t('always')}
      </Text>
      <PushPrompt />
    </Column>
  );
}
