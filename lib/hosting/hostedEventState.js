import { statusOf } from '../events/eventState';

export const isEditable = (event) => ['draft', 'published'].includes(statusOf(event));

export const hasFigures = (event) => !['draft', 'cancelled'].includes(event.status);

/** An event that has ended can still be called off, to give its money back, until the payout leaves. */
export const isCancellable = (event) =>
  ['published', 'suspended'].includes(statusOf(event)) || ['due', 'held'].includes(event.payout.state);
