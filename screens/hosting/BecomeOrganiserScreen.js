import { useTranslation } from 'react-i18next';
import { BankCard } from '../../components/hosting/BankCard';
import { DashboardRow } from '../../components/hosting/DashboardRow';
import { HostsOnly } from '../../components/hosting/HostsOnly';
import { PosterFan } from '../../components/hosting/PosterFan';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useProfile } from '../../lib/account/useAccount';
import { useUnsavedForms } from '../../lib/hosting/unsavedForms';

function OrganiserAccount({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.ready' });
  const { name, legalName, payoutStatus } = useProfile();
  const unsaved = useUnsavedForms()?.[0];
  const canCharge = payoutStatus === 'active';
  const isOverForm = navigation.getState().routes.some((route) => route.name === 'EventForm');
  const hasEventWaiting = isOverForm || Boolean(unsaved);
  const bankComesFirst = !canCharge && (hasEventWaiting || payoutStatus === 'restricted');
  // A browser comes back from the provider to a fresh app, where only the device's copy of the form is left.
  const toForm = () => (isOverForm ? navigation.goBack() : navigation.replace('EventForm', unsaved?.params));
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          kind={bankComesFirst ? 'outlined' : 'filled'}
          label={t(hasEventWaiting ? 'resume' : 'create')}
          onPress={toForm}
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
      {!isOverForm && (
        <RowGroup>
          <DashboardRow />
        </RowGroup>
      )}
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
