import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefund } from '../../lib/door/useTicketActions';
import { holderName } from '../../lib/door/wording';
import { askToConfirm } from '../../lib/feedback/askToConfirm';
import { toast } from '../../lib/feedback/toast';
import { useFormat } from '../../lib/format/useFormat';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { ErrorNotice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

/** A free ticket is taken back by the same call, in other words. */
export function RefundPanel({ eventId, ticket, onRefunded }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.refund' });
  const { money } = useFormat();
  const [bar, setBar] = useState(false);
  const facts = { name: holderName(ticket), amount: money(ticket.priceCents) };
  const say = (key) => t(`${ticket.priceCents > 0 ? 'paid' : 'free'}.${key}`, facts);

  const refund = useRefund(eventId, ticket, () => {
    onRefunded();
    toast(say('done'));
  });

  async function confirm() {
    const agreed = await askToConfirm({
      title: say('question'),
      message: [say('effect'), bar && t('barred', facts)].filter(Boolean).join(' '),
      confirmLabel: say('confirm'),
      cancelLabel: t('keep'),
      danger: true,
    });
    if (agreed) refund.mutate(bar);
  }

  return (
    <Column gap="s">
      <RowGroup title={say('title')}>
        <SwitchRow title={t('bar')} detail={t('barDetail')} value={bar} onChange={setBar} />
      </RowGroup>
      <ErrorNotice error={refund.error} />
      <Button kind="outlined" tone="bad" label={say('action')} busy={refund.isPending} onPress={confirm} />
    </Column>
  );
}
