import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../lib/account/useAccount';
import { useFormat } from '../../lib/format/useFormat';
import { dayOf, deviceWall } from '../../supabase/functions/_shared/rules/wallTime';
import { Column, Row } from '../ui/Layout';
import { groupedRow, LinkRow } from '../ui/LinkRow';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { BankRow } from './BankStatus';

function Balances({ payouts: { dueCents, heldCents, paidCents } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.payouts' });
  const format = useFormat();
  return (
    <Column gap="xs" style={groupedRow}>
      <Row spread wrap>
        {Object.entries({ due: dueCents, held: heldCents, paid: paidCents }).map(([state, cents]) => (
          <Column key={state} accessible>
            <Text variant="label" tone="secondary">
              {t(state)}
            </Text>
            <Text variant="figure" tone={state === 'held' && cents > 0 ? 'waiting' : 'text'}>
              {format.money(cents)}
            </Text>
          </Column>
        ))}
      </Row>
      {heldCents > 0 && (
        <Text variant="label" tone="waiting">
          {t('whyHeld')}
        </Text>
      )}
    </Column>
  );
}

/** The next payout and what is due, held and paid. The bank account shows while it needs something. */
export function PayoutsCard({ payouts }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting' });
  const format = useFormat();
  const navigation = useNavigation();
  const status = useProfile().payoutStatus;
  const { next, dueCents, heldCents, paidCents } = payouts;
  return (
    <RowGroup>
      {(status !== 'active' || !next) && <BankRow />}
      {next && (
        <LinkRow
          icon={Landmark}
          title={t('payouts.next')}
          detail={next.day < dayOf(deviceWall()) ? t('payouts.onItsWay') : format.day(next.day)}
          onPress={() => navigation.navigate('BecomeOrganiser')}
        >
          <Text variant="figure">{format.money(next.amountCents)}</Text>
        </LinkRow>
      )}
      {dueCents + heldCents + paidCents > 0 && <Balances payouts={payouts} />}
    </RowGroup>
  );
}
