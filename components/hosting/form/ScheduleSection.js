import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../lib/account/useAccount';
import { useFormat } from '../../../lib/format/useFormat';
import { withEndClock, withEndDay, withStartClock, withStartDay } from '../../../lib/hosting/schedule';
import { changeFields } from '../../../lib/hosting/useEventForm';
import { useFormField } from '../../../lib/hosting/useFormField';
import { zoneWall } from '../../../lib/hosting/zoneClock';
import { clockOf, dayOf, deviceWall, zoneName } from '../../../supabase/functions/_shared/rules/wallTime';
import { DatePicker, TimePicker } from '../../ui/DatePicker';
import { FieldMessage } from '../../ui/Field';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { PickerField } from '../../ui/PickerField';
import { Section } from '../../ui/Section';
import { FieldPair } from './FieldPair';

function MomentField({ name, firstDay, onDay, onClock }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.schedule' });
  const format = useFormat();
  const { value, error } = useFormField(name);
  const [picking, setPicking] = useState(null);
  const day = value ? dayOf(value) : undefined;
  const clock = value ? clockOf(value) : undefined;
  const isThisYear = day?.startsWith(deviceWall().slice(0, 4));
  const picker = (part) => ({ title: t(`${name}${part}`), visible: picking === part, onClose: () => setPicking(null) });

  return (
    <Column gap="xs">
      <FieldPair widths={[165, 108]}>
        <PickerField
          label={t(`${name}Day`)}
          icon={CalendarDays}
          arrow={null}
          value={day && format.day(day, isThisYear ? 'short' : 'shortWithYear')}
          placeholder={t('chooseDay')}
          invalid={Boolean(error)}
          onPress={() => setPicking('Day')}
        />
        {clock && (
          <PickerField
            label={t(`${name}Clock`)}
            value={clock}
            invalid={Boolean(error)}
            onPress={() => setPicking('Clock')}
          />
        )}
      </FieldPair>
      <FieldMessage error={error} />
      <DatePicker {...picker('Day')} value={day} min={firstDay} onPick={onDay} />
      <TimePicker {...picker('Clock')} value={clock} onPick={onClock} />
    </Column>
  );
}

export function ScheduleSection() {
  const { t, i18n } = useTranslation(undefined, { keyPrefix: 'hosting.schedule' });
  const form = useFormContext();
  const home = useProfile().town;
  const { timeZone } = useFormField('venue').value?.town ?? home;
  const start = useFormField('start').value;
  const now = zoneWall(timeZone);
  const changing = (change) => (picked) => changeFields(form, change(form.getValues(), picked, now));

  return (
    <Section title={t('heading')}>
      <MomentField
        name="start"
        firstDay={dayOf(now)}
        onDay={changing(withStartDay)}
        onClock={changing(withStartClock)}
      />
      {Boolean(start) && (
        <MomentField name="end" firstDay={dayOf(start)} onDay={changing(withEndDay)} onClock={changing(withEndClock)} />
      )}
      {now !== deviceWall() && <Notice icon={Globe} message={t('zone', { zone: zoneName(timeZone, i18n.language) })} />}
    </Section>
  );
}
