import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusOf } from '../../lib/events/eventState';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function DoorButtons({ event, style }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.manage' });
  const navigation = useNavigation();
  const leadingTo = (route) => ({
    kind: 'outlined',
    small: true,
    style: styles.half,
    onPress: () => navigation.navigate(route, { eventId: event.id }),
  });
  return (
    <Row wrap style={style}>
      {statusOf(event) === 'published' && <Button icon={ScanLine} label={t('scanner')} {...leadingTo('Scanner')} />}
      <Button icon={UsersRound} label={t('attendees')} {...leadingTo('Attendees')} />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
