import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';

// The icons that Paper's date and time pickers ask for by name. Its own icon font weighs 1.3 MB.
const ICONS = {
  'arrow-left': ArrowLeft,
  calendar: CalendarDays,
  'calendar-blank': CalendarDays,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'clock-outline': Clock,
  close: X,
  'keyboard-outline': Keyboard,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
  pencil: Pencil,
  'pencil-outline': Pencil,
};

export const paperSettings = {
  icon({ name, color, size }) {
    const Glyph = ICONS[name];
    return <Glyph aria-hidden color={color} size={size} strokeWidth={1.8} />;
  },
};
