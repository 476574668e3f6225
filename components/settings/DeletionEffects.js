import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../lib/format/useFormat';
import { toTab } from '../../navigation/toTab';
import { EventStrip } from '../events/EventStrip';
import { Button } from '../ui/Button';
import { IconRow } from '../ui/IconRow';
import { groupedRow } from '../ui/LinkRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const useWords = () => useTranslation(undefined, { keyPrefix: 'settings.deletion' }).t;

const Loss = ({ event, facts }) => (
  <EventStrip event={event}>
    <Text variant="labelStrong" tone="waiting">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  </EventStrip>
);

function CancelledEvents({ events }) {
  const t = useWords();
  const { money } = useFormat();
  return (
    <Section title={t('events', { count: events.length })}>
      {events.map(({ event, people, refundCents }) => (
        <Loss
          key={event.id}
          event={event}
          facts={[t('guests', { count: people }), refundCents && t('refunded', { amount: money(refundCents) })]}
        />
      ))}
    </Section>
  );
}

function LostTickets({ tickets }) {
  const t = useWords();
  const { money } = useFormat();
  const navigation = useNavigation();
  return (
    <Section title={t('tickets', { count: tickets.reduce((sum, { quantity }) => sum + quantity, 0) })}>
      {tickets.some(({ paidCents }) => paidCents > 0) && <Text tone="secondary">{t('noRefund')}</Text>}
      {tickets.map(({ event, quantity, paidCents, refundable }) => (
        <Loss
          key={event.id}
          event={event}
          facts={[
            t('quantity', { count: quantity }),
            paidCents && t('paid', { amount: money(paidCents) }),
            refundable && t('refundable'),
          ]}
        />
      ))}
      {tickets.some(({ refundable }) => refundable) && (
        <Notice message={t('returnFirst')}>
          <Button kind="outlined" small label={t('toTickets')} onPress={() => navigation.dispatch(toTab('Tickets'))} />
        </Notice>
      )}
    </Section>
  );
}

/** What deleting this account would do, from the server's preview. */
export function DeletionEffects({ events, tickets, owedCents }) {
  const t = useWords();
  const { money } = useFormat();
  const fact = (name, icon, tone) => (
    <IconRow
      icon={icon}
      tone={tone}
      title={t(`${name}.title`, { amount: money(owedCents) })}
      detail={t(`${name}.detail`)}
      style={groupedRow}
    />
  );
  return (
    <>
      <Text variant="reading">{t('intro')}</Text>
      {events.length > 0 && <CancelledEvents events={events} />}
      {tickets.length > 0 && <LostTickets tickets={tickets} />}
      <Section title={t('data')}>
        <RowGroup>
          {fact('erased', Eraser, 'bad')}
          {fact('kept', ReceiptText, 'secondary')}
          {owedCents > 0 && fact('owed', Landmark, 'good')}
          {fact('email', Mail, 'link')}
        </RowGroup>
      </Section>
    </>
  );
}
