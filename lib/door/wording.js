import { clockOf, formatDay, HOUR } from '../../supabase/functions/_shared/rules/wallTime';
import { explain } from '../i18n/explain';
import { i18n } from '../i18n/i18n';

const ONE_NIGHT = 12 * HOUR;

export const holderName = ({ holder }) => holder.name ?? i18n.t('door.ticket.deletedHolder');

/** "No. 12 · Ticket 1 of 2". */
export const formatTicketLine = ({ serial, positionInOrder, orderSize }) =>
  [
    i18n.t('door.ticket.serial', { serial }),
    orderSize > 1 && i18n.t('door.ticket.position', { positionInOrder, orderSize }),
  ]
    .filter(Boolean)
    .join(' · ');

/** "Checked in at 19:24", by the venue's clock, with the day once it could be another. */
export function checkInLine({ checkedInAt, localCheckIn }) {
  const isRecent = Date.now() - Date.parse(checkedInAt) < ONE_NIGHT;
  return i18n.t(isRecent ? 'door.ticket.checkedInAt' : 'door.ticket.checkedInOn', {
    time: clockOf(localCheckIn),
    day: formatDay(localCheckIn, i18n.language),
  });
}

const DETAILS = {
  valid: ({ ticket }) => i18n.t('door.detail.valid', { name: holderName(ticket) }),
  already_used: ({ ticket }) => checkInLine(ticket),
  wrong_event: () => i18n.t('door.detail.wrongEvent'),
  invalid: ({ reason }) => i18n.t(`door.detail.${reason}`),
  not_checked: ({ error }) => (error.code === 'offline' ? i18n.t('door.detail.offline') : explain(error)),
};

export const describeVerdict = (verdict) => ({
  title: i18n.t(`door.verdict.${verdict.result}`),
  detail: DETAILS[verdict.result](verdict),
});
