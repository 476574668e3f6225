import { useMutation, useMutationState } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast, toastError } from '../feedback/toast';
import { checkInTicket, refundTicket, unbarGuest, undoCheckIn } from './doorRepository';
import { clearPendingScans, sendWithScanId } from './pendingScans';
import { refreshAttendees, showTicket } from './useAttendees';
import { refreshDoor, showArrivals } from './useDoor';
import { describeVerdict, holderName } from './wording';

const mutationKey = ['checkIn'];

/** Check-in by name, and its undo. Neither shows before the server agrees: another phone may have got there first. */
export function useCheckIn(eventId) {
  const { t } = useTranslation();
  const busyIds = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables.id,
  });

  function show(reply) {
    showTicket(eventId, reply.ticket);
    showArrivals(eventId, reply);
  }

  const { mutate: undo } = useMutation({
    mutationKey,
    mutationFn: ({ id }) => undoCheckIn(id),
    onSuccess(reply) {
      clearPendingScans();
      show(reply);
      toast(t('door.attendees.undone', { name: holderName(reply.ticket) }));
    },
    onError: toastError,
  });

  const { mutate: checkIn } = useMutation({
    mutationKey,
    mutationFn: ({ id }) => sendWithScanId(id, (scanId) => checkInTicket(id, scanId)),
    onSuccess(verdict) {
      show(verdict);
      const { title, detail } = describeVerdict(verdict);
      if (verdict.result === 'valid') toast(detail, { label: t('common.undo'), onPress: () => undo(verdict.ticket) });
      else toast(`${title} · ${detail}`);
    },
    onError: toastError,
  });

  return { checkIn, undo, isBusy: (ticket) => busyIds.includes(ticket.id) };
}

export const useRefund = (eventId, ticket, onRefunded) =>
  useMutation({
    mutationFn: (shouldBarHolder) => refundTicket(ticket.id, shouldBarHolder),
    onSuccess(_response, shouldBarHolder) {
      clearPendingScans();
      showTicket(eventId, { ...ticket, status: 'refunded' });
      // `isHolderBarred` also changes on the holder's other tickets.
      if (shouldBarHolder) refreshAttendees(eventId);
      onRefunded();
    },
    onSettled: () => void refreshDoor(eventId),
  });

export function useUnbarGuest(eventId, ticket, onUnbarred) {
  return useMutation({
    mutationFn: () => unbarGuest(ticket.id),
    onSuccess() {
      refreshAttendees(eventId);
      onUnbarred();
    },
  });
}
