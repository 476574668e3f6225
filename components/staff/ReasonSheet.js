import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_STAFF_REASON, reasonForm } from '../../supabase/functions/_shared/rules/safety';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Row } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Asks why. One of the `usualReasons` is written out in the language of the person who will read it. */
export function ReasonSheet({ question, usualReasons, reader, deciding, onSubmit, ...sheet }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff' });
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonForm),
    defaultValues: { reason: '' },
  });
  const writeOut = (usual) =>
    setValue('reason', t(`reason.${usual}.text`, { lng: reader.language }), { shouldValidate: true });
  return (
    <Sheet
      title={question.title}
      footer={
        <>
          <ErrorNotice error={deciding.error} />
          <Button
            tone={question.danger ? 'bad' : undefined}
            label={question.confirmLabel}
            busy={deciding.isPending}
            onPress={handleSubmit(onSubmit)}
          />
        </>
      }
      {...sheet}
    >
      <Text tone="secondary">{question.message}</Text>
      {usualReasons && (
        <Row wrap>
          {usualReasons.map((usual) => (
            <Chip key={usual} label={t(`reason.${usual}.label`)} onPress={() => writeOut(usual)} />
          ))}
        </Row>
      )}
      <FormTextField
        multiline
        control={control}
        name="reason"
        label={t('reason.label')}
        hint={!reader.deleted && t(`reason.reader.${reader.language}`, { name: reader.name })}
        limit={MAX_STAFF_REASON}
      />
    </Sheet>
  );
}
