import Check from 'lucide-react-native/icons/check';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketLinks } from '../../components/tickets/TicketLinks';
import { TicketPager } from '../../components/tickets/TicketPager';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useIsNarrow } from '../../components/ui/frame';
import { Notice } from '../../components/ui/Notice';
import { Bone } from '../../components/ui/Placeholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { Tag } from '../../components/ui/Tag';
import { isOn } from '../../lib/events/eventState';
import { useOrders } from '../../lib/tickets/storedTickets';
import { useHasWallet } from '../../lib/payments/useProviders';
import { noteTicketsSeen } from '../../lib/tickets/unfinishedPurchase';
import { useScannableScreen } from '../../lib/tickets/useScannableScreen';
import { useAddToWallet } from '../../lib/tickets/useTicketActions';
import { toTab } from '../../navigation/toTab';

const STUB_BONE = <Bone height={520} round="large" />;

function Tickets({ order }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets' });
  const [index, setIndex] = useState(0);
  const wallet = useAddToWallet();
  const isNarrow = useIsNarrow();
  useScannableScreen();
  useEffect(() => void noteTicketsSeen(order.id), [order.id]);

  const ticket = order.tickets[index];
  const total = order.tickets.length;
  const footer = useHasWallet() && ticket.status === 'valid' && isOn(order.event) && (
    <Button icon={Wallet} label={t('addToWallet')} busy={wallet.isPending} onPress={() => wallet.mutate(ticket.id)} />
  );
  return (
    <Screen
      title={total > 1 ? t('oneOf', { place: index + 1, total }) : t('title')}
      leave="close"
      action={Boolean(ticket.code) && !isNarrow && <Tag tone="good" icon={Check} label={t('offline')} />}
      footer={footer}
    >
      {order.event.status === 'suspended' && <Notice tone="waiting" message={t('suspended')} />}
      <TicketPager order={order} index={index} onChange={setIndex} />
      <TicketLinks order={order} ticket={ticket} />
    </Screen>
  );
}

export default function TicketScreen({ route, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets' });
  const orders = useOrders();
  const order = orders.data?.find(({ id, tickets }) => id === route.params.orderId && tickets.length > 0);
  if (order) return <Tickets key={order.id} order={order} />;

  const toMine = { label: t('mine'), onPress: () => navigation.dispatch(toTab('Tickets')) };
  return (
    <Screen title={t('title')} leave="close">
      <QueryState
        query={{ ...orders, data: orders.isFetching || orders.error ? undefined : orders.data }}
        placeholder={STUB_BONE}
      >
        {() => <EmptyState title={t('missing.title')} message={t('missing.message')} action={toMine} />}
      </QueryState>
    </Screen>
  );
}
