import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';
import { isCancellable } from '../../lib/hosting/hostedEventState';
import { useCancelEvent } from '../../lib/hosting/useCancelEvent';
import { LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Spinner } from '../ui/Spinner';

export function EventActions({ event }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const navigation = useNavigation();
  const cancelling = useCancelEvent(event.id);
  return (
    <RowGroup>
      <LinkRow
        icon={CopyPlus}
        title={t('manage.copy')}
        detail={t('manage.copyDetail')}
        onPress={() => navigation.navigate('EventForm', { copyOf: event.id })}
      />
      <LinkRow
        icon={MessagesSquare}
        tone="link"
        title={t('manage.support')}
        onPress={() => navigation.navigate('NewSupportThread', { eventId: event.id })}
      />
      {isCancellable(event) && (
        <LinkRow
          icon={CalendarX}
          tone="bad"
          titleTone="bad"
          title={t('cancel.action')}
          arrow={null}
          disabled={cancelling.isPending}
          onPress={() => cancelling.mutate()}
        >
          {cancelling.isPending && <Spinner size={18} />}
        </LinkRow>
      )}
    </RowGroup>
  );
}
