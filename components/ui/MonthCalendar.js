import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';
import { localeOf } from '../../supabase/functions/_shared/rules/locales';
import { dayOf, deviceWall } from '../../supabase/functions/_shared/rules/wallTime';

registerTranslation(localeOf('en'), enGB);
registerTranslation(localeOf('fr'), fr);

const toDate = (day) => (day ? parseISO(day) : undefined);

export default function MonthCalendar({ value, min, onPick }) {
  const { i18n } = useTranslation();
  return (
    <Calendar
      mode="single"
      locale={localeOf(i18n.language)}
      startWeekOnMonday
      date={toDate(value)}
      validRange={{ startDate: toDate(min) }}
      onChange={({ date }) => onPick(dayOf(deviceWall(date)))}
    />
  );
}
