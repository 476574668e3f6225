import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { usePayoutAccount } from '../../lib/hosting/usePayoutAccount';
import { usePaymentsClosed } from '../../lib/payments/useProviders';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { ErrorNotice, Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BankStatusTag } from './BankStatus';

/** What the bank account's status means, and the way to the provider's pages. */
export function BankCard({ holder, urgent }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.bank' });
  const { status, onboarding } = usePayoutAccount();
  if (usePaymentsClosed()) return <Notice icon={Landmark} message={t('closed')} />;

  return (
    <Card>
      <IconRow icon={Landmark} title={t('title')} detail={holder}>
        <BankStatusTag status={status} />
      </IconRow>
      <Text>{t(`${status}.meaning`)}</Text>
      <ErrorNotice error={onboarding.error} />
      <Button
        kind={urgent ? 'filled' : 'outlined'}
        icon={ExternalLink}
        label={t(`${status}.action`)}
        busy={onboarding.isPending}
        onPress={() => onboarding.mutate()}
      />
      <Text variant="label" tone="secondary">
        {t('privacy')}
      </Text>
    </Card>
  );
}
