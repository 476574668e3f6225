import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addSlashes } from '../../lib/account/birthDate';
import { createProfile } from '../../lib/account/saveProfile';
import { newProfileSchema } from '../../lib/account/schemas';
import { signOut } from '../../lib/account/session';
import { showProfile } from '../../lib/account/useAccount';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ProfileFields } from './ProfileFields';

const BLANK = { name: '', birthDate: '', town: null, photo: null };
const isAboutAge = (error) => ['under_age', 'birth_date_invalid'].includes(error?.code);

export function ProfileStep({ onSettingUp, onSignedOut }) {
  const { t, i18n } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(newProfileSchema),
    defaultValues: BLANK,
  });
  const saving = useMutation({
    mutationFn: (values) => createProfile({ ...values, language: i18n.language }),
    onMutate: () => onSettingUp(true),
    onSuccess(profile) {
      showProfile(profile);
      onSettingUp(false);
    },
    onError: (error) => isAboutAge(error) && setError('birthDate', { message: error.code }, { shouldFocus: true }),
  });

  function giveUp() {
    onSettingUp(false);
    onSignedOut();
    signOut();
  }

  return (
    <Screen
      title={t('account.setup.title')}
      onLeave={giveUp}
      footer={
        <>
          <ErrorNotice error={!isAboutAge(saving.error) && saving.error} />
          <Button
            label={t('account.setup.finish')}
            busy={saving.isPending}
            onPress={handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      <ProfileFields control={control}>
        <FormTextField
          control={control}
          name="birthDate"
          label={t('account.form.birthDate')}
          placeholder={t('account.form.birthDateExample')}
          hint={t('account.form.birthDateHint')}
          tidy={addSlashes}
          inputMode="numeric"
        />
      </ProfileFields>
    </Screen>
  );
}
