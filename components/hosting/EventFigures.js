import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { Card } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { Text } from '../ui/Text';
import { DoorButtons } from './DoorButtons';
import { SalesChart } from './SalesChart';
import { SeatsSold } from './SeatsSold';
import { Takings } from './Takings';

const PAYOUT_TONES = { held: 'waiting', paid: 'good' };

function Payout({ payout: { state, amountCents, day } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.payouts' });
  const format = useFormat();
  const details = { due: t('dueOn', { day: format.day(day) }), held: t('whyHeld') };
  return (
    <Card padding="m">
      <IconRow icon={Landmark} tone={PAYOUT_TONES[state]} title={t(`states.${state}`)} detail={details[state]}>
        <Text variant="figure">{format.money(amountCents)}</Text>
      </IconRow>
    </Card>
  );
}

export function EventFigures({ event }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'hosting.figures' });
  const counts = ['held', 'arrived'].filter((name) => event[name] > 0).map((name) => t(name, { count: event[name] }));
  return (
    <>
      <Card padding="m">
        <SeatsSold event={event}>{counts.join(' · ')}</SeatsSold>
        <DoorButtons event={event} />
      </Card>
      {event.priceCents + event.grossCents > 0 && <Takings figures={event} />}
      {event.payout.state !== 'none' && <Payout payout={event.payout} />}
      {event.sold > 0 && <SalesChart days={event.salesByDay} />}
    </>
  );
}
