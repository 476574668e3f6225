import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EventSummary, QuantityStepper, Terms, Total } from '../../components/tickets/OrderSummary';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { ErrorNotice } from '../../components/ui/Notice';
import { hasUsableData, QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { useEvent } from '../../lib/events/useEvent';
import { useFormat } from '../../lib/format/useFormat';
import { offerPush } from '../../lib/notifications/offerPush';
import { maxQuantity, whyNotBookable } from '../../lib/tickets/booking';
import { useCheckout } from '../../lib/tickets/useCheckout';

function Checkout({ event, navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'tickets.checkout' });
  const format = useFormat();
  const [selectedQuantity, setSelectedQuantity] = useState(null);
  const { startCheckout, activeQuantity, error } = useCheckout(event, (order) => {
    navigation.replace('Ticket', { orderId: order.id });
    offerPush();
  });

  const max = maxQuantity(event);
  const quantity = activeQuantity ?? Math.max(1, Math.min(selectedQuantity ?? event.heldSeats ?? 1, max));
  const refusal = activeQuantity ? null : whyNotBookable(event);
  const action = event.priceCents
    ? { icon: Lock, label: t('pay', { amount: format.money(event.priceCents * quantity) }) }
    : { label: t('getFree', { count: quantity }) };
  function submitOrder() {
    setSelectedQuantity(quantity);
    startCheckout(quantity);
  }

  const footer = (
    <>
      <ErrorNotice error={refusal ?? error} />
      {event.bookingRefusal === 'verification_required' ? (
        <Button label={t('verifyFirst')} onPress={() => navigation.replace('VerifyIdentity', { eventId: event.id })} />
      ) : (
        !refusal && <Button {...action} busy={Boolean(activeQuantity)} onPress={submitOrder} />
      )}
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <Column gap="m">
        <EventSummary event={event} />
        <QuantityStepper
          event={event}
          quantity={quantity}
          max={max}
          locked={Boolean(activeQuantity)}
          onChange={setSelectedQuantity}
        />
        <Total priceCents={event.priceCents} quantity={quantity} />
        <Terms event={event} />
      </Column>
    </Screen>
  );
}

export default function CheckoutScreen({ route, navigation }) {
  const { t } = useTranslation();
  const event = useEvent(route.params.eventId);
  if (hasUsableData(event) && event.data.status !== 'draft')
    return <Checkout event={event.data} navigation={navigation} />;
  return (
    <Screen title={t('tickets.checkout.title')}>
      <QueryState query={event}>{() => <ErrorNotice error="event_draft" />}</QueryState>
    </Screen>
  );
}
