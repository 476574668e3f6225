import { useTranslation } from 'react-i18next';
import { BankCard } from '../../components/hosting/BankCard';
import { HostsOnly } from '../../components/hosting/HostsOnly';
import { PosterFan } from '../../components/hosting/PosterFan';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../lib/account/useAccount';
import { useUnsavedForms } from '../../lib/hosting/unsavedForms';

function OrganiserAccount({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.ready' });
  const { name, legalName, payoutStatus } = useProfile();
  const unsaved = useUnsavedForms()?.[0];
  const canCharge = payoutStatus === 'active';
  const bankComesFirst = !canCharge && (Boolean(unsaved) || payoutStatus === 'restricted');
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          kind={bankComesFirst ? 'outlined' : 'filled'}
          label={t(unsaved ? 'resume' : 'create')}
          onPress={() => navigation.popTo('EventForm', unsaved?.params, { merge: true })}
        />
      }
    >
      <PosterFan />
      <Column gap="xs">
        <Text variant="title" aria-level={2} centred>
          {t('heading', { name })}
        </Text>
        <Text tone="secondary" centred>
          {t(canCharge ? 'freeOrPaid' : 'freeOnly')}
        </Text>
      </Column>
      <BankCard holder={legalName} urgent={bankComesFirst} />
    </Screen>
  );
}

export default function BecomeOrganiserScreen({ navigation }) {
  return (
    <HostsOnly>
      <OrganiserAccount navigation={navigation} />
    </HostsOnly>
  );
}
