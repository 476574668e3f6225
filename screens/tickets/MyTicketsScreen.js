import { useTranslation } from 'react-i18next';
import { OrderCard } from '../../components/tickets/OrderCard';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { upcomingThenPast } from '../../lib/events/eventState';
import { isUpcoming } from '../../lib/tickets/orderState';
import { useOrders } from '../../lib/tickets/storedTickets';

export default function MyTicketsScreen({ navigation }) {
  const { t } = useTranslation();
  const orders = useOrders();
  return (
    <Screen title={t('tickets.mine')} leave={null} scroll={false} width="grid">
      <CardList
        query={orders}
        items={upcomingThenPast(orders.data ?? [], isUpcoming)}
        headingOf={(order) => t(isUpcoming(order) ? 'tickets.upcoming' : 'tickets.past')}
        renderItem={(order) => <OrderCard order={order} />}
        empty={
          <EmptyState
            title={t('tickets.empty.title')}
            message={t('tickets.empty.message')}
            action={{ label: t('common.discover'), onPress: () => navigation.navigate('Search') }}
          />
        }
      />
    </Screen>
  );
}
