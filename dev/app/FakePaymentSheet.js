import CreditCard from 'lucide-react-native/icons/credit-card';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconRow } from '../../components/ui/IconRow';
import { Column } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { createSlot } from '../../lib/feedback/slot';
import { useFormat } from '../../lib/format/useFormat';
import { WORDING } from '../fakes/payments/wording';

const shown = createSlot({ open: false, amountCents: 0 });

async function tryCard(clientSecret, outcome) {
  const body = JSON.stringify({ clientSecret, outcome });
  const response = await fetch(`${process.env.EXPO_PUBLIC_FAKES_URL}/payments/confirm`, { method: 'POST', body });
  return (await response.json()).status === 'timeout' ? 'timeout' : 'finished';
}

export async function confirmWithFakeSheet(payment) {
  const outcome = await new Promise((choose) => shown.fill({ ...payment, open: true, choose }));
  shown.fill({ ...shown.read(), open: false });
  return outcome ? tryCard(payment.clientSecret, outcome).catch(() => 'timeout') : 'closed';
}

export function FakePaymentSheet() {
  const { open, title, amountCents, choose } = useSyncExternalStore(shown.subscribe, shown.read);
  const { test, footer, payment: words } = WORDING[useTranslation().i18n.language];
  const total = useFormat().money(amountCents);
  return (
    <Sheet title={words.title} action={<Tag tone="waiting" label={test} />} visible={open} onClose={() => choose(null)}>
      <Card padding="m">
        <IconRow icon={CreditCard} title={`${words.card} •••• 4242`} detail={title}>
          <Text variant="bigFigure">{total}</Text>
        </IconRow>
      </Card>
      <Column gap="s">
        <Button label={`${words.pay} ${total}`} onPress={() => choose('success')} />
        <Button kind="outlined" label={words.decline} onPress={() => choose('decline')} />
        <Button kind="plain" small label={words.timeout} onPress={() => choose('timeout')} />
        <Button kind="plain" small label={words.timeoutCharged} onPress={() => choose('timeout_charged')} />
        <Text variant="label" tone="secondary" centred>
          {footer}
        </Text>
      </Column>
    </Sheet>
  );
}
