import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAsMember } from '../../lib/account/useAsMember';
import { ReportSheet } from '../safety/ReportSheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';

export function HelpLinks({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const asMember = useAsMember();
  const [reporting, setReporting] = useState(false);
  const quiet = { kind: 'plain', small: true, tone: 'secondary' };
  const askSupport = () => navigation.navigate('NewSupportThread', { eventId: event.id });
  return (
    <Row wrap style={styles.links}>
      <Button {...quiet} icon={Flag} label={t('event.report')} onPress={() => asMember(() => setReporting(true))} />
      <Button {...quiet} icon={MessagesSquare} label={t('event.askSupport')} onPress={() => asMember(askSupport)} />
      <ReportSheet event={event} visible={reporting} onClose={() => setReporting(false)} />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
