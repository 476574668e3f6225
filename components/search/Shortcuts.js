import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gift from 'lucide-react-native/icons/gift';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';

const SHORTCUTS = [
  { icon: Moon, label: 'discovery.filters.tonight', change: { when: 'tonight' } },
  { icon: CalendarDays, label: 'discovery.filters.weekend', change: { when: 'weekend' } },
  { icon: Gift, label: 'common.free', change: { maxPriceCents: 0 } },
];

/** The filters that people want most, one tap away. */
export function Shortcuts({ onPick }) {
  const { t } = useTranslation();
  return SHORTCUTS.map(({ icon, label, change }) => (
    <Chip key={label} icon={icon} label={t(label)} onPress={() => onPick(change)} />
  ));
}
