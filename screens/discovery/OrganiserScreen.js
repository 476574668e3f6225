import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { EventList } from '../../components/events/EventList';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { useUser } from '../../lib/account/useAccount';
import { useAsMember } from '../../lib/account/useAsMember';
import { useOrganiser } from '../../lib/events/useOrganiser';
import { useBlockOrganiser } from '../../lib/safety/useBlockOrganiser';
import { useResults } from '../../lib/search/useResults';
import { toTab } from '../../navigation/toTab';

function Portrait({ organiser }) {
  const { t } = useTranslation();
  return (
    <Column centred gap="s">
      <Avatar person={organiser} size={88} />
      <Text variant="display" aria-level={2} centred>
        {organiser.name}
      </Text>
      {organiser.verified && <Tag tone="good" icon={BadgeCheck} label={t('common.verifiedIdentity')} />}
      {organiser.hostedCount > 0 && (
        <Text tone="secondary">{t('event.organiser.hosted', { count: organiser.hostedCount })}</Text>
      )}
    </Column>
  );
}

export default function OrganiserScreen({ route: { params }, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'event.organiser' });
  const organiser = useOrganiser(params.organiserId);
  const events = useResults({ filters: { organiserId: params.organiserId } });
  const isMe = useUser()?.id === params.organiserId;
  const asMember = useAsMember();
  const block = useBlockOrganiser();
  const blockAndLeave = () => block(organiser.data, { onBlocked: () => navigation.dispatch(toTab('Home')) });
  return (
    <Screen title={t('title')} scroll={false} width="grid">
      <QueryState query={organiser}>
        {(person) => (
          <EventList
            query={events}
            header={<Portrait organiser={person} />}
            headingOf={() => t('upcoming')}
            empty={<EmptyState title={t('none')} />}
            footer={
              !isMe && (
                <Button
                  kind="plain"
                  small
                  tone="secondary"
                  icon={Ban}
                  label={t('block')}
                  onPress={() => asMember(blockAndLeave)}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
