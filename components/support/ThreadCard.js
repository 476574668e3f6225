import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { Mark } from '../ui/Mark';
import { SummaryCard } from '../ui/SummaryCard';
import { Tag } from '../ui/Tag';
import { ThreadTag } from './ThreadTag';

const PICTURE = 72;

export function ThreadCard({ thread: { subject, lastMessage, status, hasUnreadReply, updatedAt }, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'support' });
  const picture = subject ? (
    <EventCover event={subject.event} square={PICTURE} />
  ) : (
    <View style={styles.tile}>
      <Mark size={48} />
    </View>
  );
  return (
    <SummaryCard
      leading={picture}
      title={subject?.event.title || t('general')}
      detail={t(lastMessage.fromStaff ? 'teamSaid' : 'youSaid', { words: lastMessage.body || t('picture') })}
      emphasised={hasUnreadReply}
      at={updatedAt}
      onPress={onPress}
    >
      {hasUnreadReply ? <Tag tone="link" icon={Mail} label={t('unread')} /> : <ThreadTag status={status} />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PICTURE,
    height: PICTURE,
    borderRadius: radius.control,
    backgroundColor: color.nested,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
