import { NotificationFeedbackType as Haptic } from 'expo-haptics';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

const refusal = (Glyph) => ({ Glyph, tone: 'bad', haptic: Haptic.Error });

export const VERDICT_LOOKS = {
  valid: { Glyph: Check, tone: 'good', haptic: Haptic.Success },
  already_used: refusal(Repeat),
  wrong_event: refusal(CalendarX),
  invalid: refusal(X),
  // Never red: the ticket may well be good.
  not_checked: { Glyph: TriangleAlert, tone: 'waiting', haptic: Haptic.Warning },
};
