import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../components/account/ProfileFields';
import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { ErrorNotice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { saveProfile } from '../../lib/account/saveProfile';
import { profileSchema } from '../../lib/account/schemas';
import { showProfile, useProfile } from '../../lib/account/useAccount';
import { useLeaveGuard } from '../../lib/feedback/useLeaveGuard';
import { useFormat } from '../../lib/format/useFormat';
import { publicPictureUrl } from '../../lib/images/imagesRepository';

const valuesOf = ({ name, town, photoPath: path }) => ({
  name,
  town,
  photo: path && { path, uri: publicPictureUrl('avatars', path) },
});

export default function ProfileFormScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: valuesOf(profile),
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const saving = useMutation({ mutationFn: saveProfile, onSuccess: showProfile });

  function leave() {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={t('account.edit.title')}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            onPress={handleSubmit((values) => saving.mutate(values, { onSuccess: leave }))}
          />
        </>
      }
    >
      <ProfileFields control={control}>
        <Field label={t('account.form.birthDate')} hint={t('account.edit.birthDateHint')}>
          <Text>{format.day(profile.birthDate, 'date')}</Text>
        </Field>
      </ProfileFields>
      <Field label={t('account.welcome.email')}>
        <Text>{profile.email}</Text>
      </Field>
    </Screen>
  );
}
