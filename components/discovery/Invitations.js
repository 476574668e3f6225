import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenEvent } from '../../lib/events/useOpenEvent';
import { useMyInvitations } from '../../lib/invitations/heldLinks';
import { EventStrip } from '../events/EventStrip';
import { PrivateTag } from '../events/EventTags';
import { Row } from '../ui/Layout';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Invitations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEvent = useOpenEvent();
  const invitations = useMyInvitations();
  if (invitations.length === 0) return null;
  return (
    <Section title={t('discovery.home.invitations')}>
      {invitations.map(({ event, token }) => (
        <EventStrip
          key={event.id}
          role="link"
          event={event}
          onPress={() => (token ? navigation.navigate('Invitation', { token }) : openEvent(event))}
          above={
            <Row>
              <Text variant="label" tone="secondary" shrink>
                {t('event.invites', { name: event.organiser.name })}
              </Text>
              <PrivateTag event={event} />
            </Row>
          }
        />
      ))}
    </Section>
  );
}
