import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useWatch } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { useProfile } from '../../../lib/account/useAccount';
import { useFormat } from '../../../lib/format/useFormat';
import { draftEvent } from '../../../supabase/functions/_shared/rules/eventFields';
import { FEE_PERCENT, feeOf } from '../../../supabase/functions/_shared/rules/money';
import { FormTextField } from '../../ui/FormTextField';
import { IconRow } from '../../ui/IconRow';
import { groupedRow } from '../../ui/LinkRow';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { BankRow } from '../BankStatus';
import { FieldPair } from './FieldPair';

function NetPerTicket({ cents }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.tickets' });
  const { money } = useFormat();
  if (cents === 0)
    return <IconRow icon={Gift} tone="good" title={t('free')} detail={t('freeDetail')} style={groupedRow} />;

  const net = (
    <Trans
      i18nKey="hosting.tickets.net"
      values={{ amount: money(cents - feeOf(cents)) }}
      components={{ amount: <Text variant="strong" tone="good" /> }}
    />
  );
  const sum = t('netDetail', { price: money(cents), percent: FEE_PERCENT, fee: money(feeOf(cents)) });
  return <IconRow icon={HandCoins} tone="good" title={net} detail={sum} style={groupedRow} />;
}

export function TicketsSection() {
  const { t } = useTranslation();
  const { payoutStatus } = useProfile();
  const price = draftEvent.shape.price.safeParse(useWatch({ name: 'price' }));
  return (
    <Section title={t('hosting.tickets.heading')}>
      <FieldPair>
        <FormTextField name="capacity" label={t('hosting.tickets.capacity')} inputMode="numeric" />
        <FormTextField
          name="price"
          label={t('hosting.tickets.price')}
          placeholder={t('common.free')}
          inputMode="decimal"
          trailing={<Text tone="secondary">€</Text>}
        />
      </FieldPair>
      {price.success && (
        <RowGroup>
          <NetPerTicket cents={price.data} />
          {price.data > 0 && payoutStatus !== 'active' && <BankRow />}
        </RowGroup>
      )}
    </Section>
  );
}
