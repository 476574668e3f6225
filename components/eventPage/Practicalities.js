import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { addToCalendar } from '../../lib/calendar/addToCalendar';
import { fullAddress } from '../../lib/events/address';
import { isOn } from '../../lib/events/eventState';
import { toastError } from '../../lib/feedback/toast';
import { openDirections } from '../../lib/sharing/directions';
import { copyText } from '../../lib/sharing/shareLink';
import { IconButton } from '../ui/IconButton';
import { PlaceFact, TimeFact } from './Facts';

const Shortcut = (props) => <IconButton kind="plain" tone="link" {...props} />;

/** When and where, each with the way to take it along. */
export function Practicalities({ event }) {
  const { t } = useTranslation();
  return (
    <>
      <TimeFact event={event}>
        {isOn(event) && (
          <Shortcut
            icon={CalendarPlus}
            label={t('event.addToCalendar')}
            onPress={() => addToCalendar(event).catch(toastError)}
          />
        )}
      </TimeFact>
      <PlaceFact event={event}>
        {Platform.OS === 'web' ? (
          <Shortcut icon={Copy} label={t('event.copyAddress')} onPress={() => copyText(fullAddress(event))} />
        ) : (
          <Shortcut
            icon={Navigation}
            label={t('event.directions')}
            onPress={() => openDirections(event)}
            onLongPress={() => copyText(fullAddress(event))}
          />
        )}
      </PlaceFact>
    </>
  );
}
