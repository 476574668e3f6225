/** What staff can decide. `asks` is what comes first: a `'reason'` or a `'confirmation'`. */
export const DECISIONS = {
  feature: { route: 'staff/feature', fixed: { featured: true } },
  unfeature: { route: 'staff/feature', fixed: { featured: false } },
  dismissReports: { route: 'staff/decide-reports', fixed: { outcome: 'dismissed' }, asks: 'confirmation' },
  actionReports: { route: 'staff/decide-reports', fixed: { outcome: 'actioned' }, asks: 'confirmation' },
  suspendEvent: { route: 'staff/suspend-event', asks: 'reason', danger: true },
  restoreEvent: { route: 'staff/restore-event', asks: 'reason' },
  cancelEvent: { route: 'staff/cancel-event', asks: 'reason', danger: true },
  suspendUser: { route: 'staff/suspend-user', asks: 'reason', danger: true },
  restoreUser: { route: 'staff/restore-user', asks: 'reason' },
  approve: { route: 'staff/decide-verification', fixed: { outcome: 'verified' }, asks: 'confirmation' },
  reject: {
    route: 'staff/decide-verification',
    fixed: { outcome: 'rejected' },
    asks: 'reason',
    danger: true,
    usualReasons: ['unreadable', 'expired', 'mismatch'],
  },
  correctBirthDate: { route: 'staff/correct-birth-date' },
  closeThread: { route: 'support/close' },
  retryTransfer: { route: 'staff/retry-transfer' },
};

/** Staff leave the reports that they filed themselves to a colleague. */
export const hasReportsToDecide = ({ reports, ownOpenReports }) => (reports.open?.count ?? 0) > ownOpenReports;

/** The decisions that an event's state allows, the main one last. */
export function eventDecisions(event) {
  const { status, featured, canBeFeatured } = event;
  const running = ['published', 'ended'].includes(status);
  if (hasReportsToDecide(event)) {
    return [featured && 'unfeature', 'dismissReports', running ? 'suspendEvent' : 'actionReports'].filter(Boolean);
  }
  if (status === 'suspended') return ['cancelEvent', 'restoreEvent'];
  return [running && 'suspendEvent', canBeFeatured && (featured ? 'unfeature' : 'feature')].filter(Boolean);
}
