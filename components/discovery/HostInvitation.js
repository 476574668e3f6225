import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { currentAccount } from '../../lib/account/useAccount';
import { useAsMember } from '../../lib/account/useAsMember';
import { themeCover } from '../../lib/events/covers';
import { radius, space } from '../../lib/theme/tokens';
import { EventCover } from '../events/EventCover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

export function HostInvitation() {
  const { t } = useTranslation(undefined, { keyPrefix: 'discovery.host' });
  const navigation = useNavigation();
  const asMember = useAsMember();
  const start = () => navigation.navigate(currentAccount().profile.hosts ? 'EventForm' : 'BecomeOrganiser');
  return (
    <Card padding={null} gap={null} style={styles.card}>
      <EventCover full event={themeCover('dinners')} style={[styles.half, styles.picture]} />
      <Column gap="s" style={[styles.half, styles.words]}>
        <Text variant="heading">{t('title')}</Text>
        <Text tone="secondary">{t('message')}</Text>
        <Button label={t('action')} style={styles.action} onPress={() => asMember(start)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.large },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  picture: { minHeight: 160 },
  words: { padding: space.xl },
  action: { marginTop: space.s },
});
