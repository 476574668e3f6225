import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { refreshAccount, useProfile } from '../../lib/account/useAccount';
import { startHosting } from '../../lib/hosting/hostingRepository';
import { FEE_PERCENT } from '../../supabase/functions/_shared/rules/money';
import { organiserDetails } from '../../supabase/functions/_shared/rules/organiserDetails';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { IconRow } from '../ui/IconRow';
import { Column } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { PosterFan } from './PosterFan';

const PROMISES = { free: PartyPopper, paid: HandCoins, safe: ShieldCheck };

function OrganiserSignUp() {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.start' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(organiserDetails),
    defaultValues: { legalName: '', country: 'FR' },
  });
  const starting = useMutation({ mutationFn: startHosting, onSuccess: refreshAccount });
  const submit = handleSubmit((details) => starting.mutate(details));

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <ErrorNotice error={starting.error} />
          <Button label={t('submit')} busy={starting.isPending} onPress={submit} />
        </>
      }
    >
      <PosterFan />
      <Text variant="title" aria-level={2} centred>
        {t('heading')}
      </Text>
      <Column gap="m">
        {Object.entries(PROMISES).map(([name, icon]) => (
          <IconRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            detail={t(`${name}.detail`, { fee: FEE_PERCENT })}
          />
        ))}
      </Column>
      <FormTextField
        control={control}
        name="legalName"
        label={t('legalName')}
        hint={t('legalNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Field label={t('country')} hint={t('countryHint')}>
        <Text>{t('france')}</Text>
      </Field>
    </Screen>
  );
}

/** Stands in for a hosting screen until this member has turned hosting on. */
export const HostsOnly = ({ children }) => (useProfile()?.hosts ? children : <OrganiserSignUp />);
