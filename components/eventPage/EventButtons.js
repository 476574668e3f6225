import MailOpen from 'lucide-react-native/icons/mail-open';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOn } from '../../lib/events/eventState';
import { eventUrl } from '../../lib/sharing/addresses';
import { shareLink } from '../../lib/sharing/shareLink';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { HeartButton } from '../events/HeartButton';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { OverlayBar } from '../ui/OverlayBar';
import { Text } from '../ui/Text';

function InvitedBy({ organiser }) {
  const { t } = useTranslation();
  return (
    <Row fill style={styles.banner}>
      <Avatar person={organiser} size={32} />
      <Text variant="labelStrong" numberOfLines={2} maxFontSizeMultiplier={1.2} fill>
        {t('event.invites', { name: organiser.name })}
      </Text>
      <Icon icon={MailOpen} size={18} tone="lantern" />
    </Row>
  );
}

/** What floats over an event's cover. Only its organiser hands out a private event's link. */
export function EventButtons({ event, isOwn, solid }) {
  const { t } = useTranslation();
  const share = () => shareLink({ title: event.title, url: eventUrl(event.id) });
  return (
    <OverlayBar solid={solid} title={event.visibility === 'public' && event.title}>
      {event.visibility === 'public' ? (
        <IconButton kind="smoked" icon={Share} label={t('event.share')} onPress={share} />
      ) : (
        !isOwn && isOn(event) && event.organiser && <InvitedBy organiser={event.organiser} />
      )}
      <HeartButton event={event} />
    </OverlayBar>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    paddingLeft: 5,
    paddingRight: space.m,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.lantern,
    backgroundColor: color.smoke,
  },
});
