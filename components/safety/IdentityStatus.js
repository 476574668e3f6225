import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const LOOKS = {
  none: { icon: ShieldUser, tone: 'lantern' },
  pending: { icon: Hourglass, tone: 'waiting' },
  verified: { icon: ShieldCheck, tone: 'good' },
  rejected: { icon: ShieldAlert, tone: 'bad' },
};

const RINGS = [
  { scale: 1, opacity: 0.08 },
  { scale: 0.8, opacity: 0.14 },
  { scale: 0.6, opacity: 1 },
];

function Halo({ status, size }) {
  const { icon, tone } = LOOKS[status];
  return (
    <View style={[styles.halo, { width: size, height: size }]}>
      {RINGS.map(({ scale, opacity }) => (
        <View key={scale} style={[styles.ring, { backgroundColor: color[tone], opacity, transform: [{ scale }] }]} />
      ))}
      <View>
        <Icon icon={icon} tone="page" size={size * 0.3} />
      </View>
    </View>
  );
}

export function IdentityTag({ status }) {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`safety.identity.status.${status}`)} />;
}

/** Where the check stands. `compact` leaves room for the form under it. */
export function IdentityStatus({ status, compact }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'safety.identity' });
  const [title, message] = [t(`${status}.title`), t(`${status}.message`)];
  useAnnouncement(compact ? null : title);
  return compact ? (
    <Column gap="m">
      <Row gap="m">
        <Halo status={status} size={88} />
        <Column fill gap="xs" style={styles.start}>
          <IdentityTag status={status} />
          <Text variant="heading">{title}</Text>
        </Column>
      </Row>
      <Text tone="secondary">{message}</Text>
    </Column>
  ) : (
    <Column centred gap="m" role="status" style={styles.alone}>
      <Halo status={status} size={168} />
      <IdentityTag status={status} />
      <Text variant="title" aria-level={2} centred>
        {title}
      </Text>
      <Text tone="secondary" centred>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.round },
  start: { alignItems: 'flex-start' },
  alone: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: 420 },
});
