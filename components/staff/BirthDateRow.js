import { zodResolver } from '@hookform/resolvers/zod';
import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addSlashes } from '../../lib/account/birthDate';
import { birthDateSchema } from '../../lib/account/schemas';
import { useUser } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { useDecision } from '../../lib/staff/useDecision';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconRow } from '../ui/IconRow';
import { groupedRow } from '../ui/LinkRow';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

const correction = z.object({ birthDate: birthDateSchema });

/** The birth date that a person declared, which only staff can correct. */
export function BirthDateRow({ person }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMine = useUser().id === person.id;
  const [open, setOpen] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(correction), defaultValues: { birthDate: '' } });
  const { mutate, isPending, error } = useDecision('correctBirthDate', {
    inForm: true,
    onDecided: () => setOpen(false),
  });
  const save = handleSubmit(({ birthDate }) => mutate({ userId: person.id, birthDate }));
  const declared = format.day(person.birthDate, 'date');

  return (
    <IconRow
      icon={Cake}
      title={declared}
      detail={t('staff.birthDate.declared', { age: person.age })}
      style={groupedRow}
    >
      {!isMine && <Button kind="plain" small label={t('staff.birthDate.correct')} onPress={() => setOpen(true)} />}
      <Sheet
        title={t('staff.birthDate.title')}
        visible={open}
        onClose={() => setOpen(false)}
        footer={
          <>
            <ErrorNotice error={error} {...(error?.code === 'under_age' && { message: t('staff.birthDate.minor') })} />
            <Button label={t('common.save')} busy={isPending} onPress={save} />
          </>
        }
      >
        <FormTextField
          autoFocus
          control={control}
          name="birthDate"
          label={t('account.form.birthDate')}
          placeholder={t('account.form.birthDateExample')}
          hint={t('staff.birthDate.current', { date: declared })}
          inputMode="numeric"
          tidy={addSlashes}
          onSubmitEditing={save}
        />
      </Sheet>
    </IconRow>
  );
}
