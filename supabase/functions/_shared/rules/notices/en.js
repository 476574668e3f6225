const BANK_DELAY = 'Your bank may take a few days to show it.';
const APPEAL = 'If you think this is a mistake, write to support.';

const tickets = (count) => `${count} ${count === 1 ? 'ticket' : 'tickets'}`;

export const en = {
  when: (day, clock) => `${day} at ${clock}`,
  reason: (reason) => `Reason: ${reason}`,
  unknownKind: ['News from Lampion', 'Update the app to read it.'],
  kinds: {
    purchase: ({ event, when, city, quantity, amount }) => [
      `You’re going: ${event}`,
      `${when}, ${city}.`,
      quantity === 1 ? 'Your ticket is ready.' : `Your ${tickets(quantity)} are ready.`,
      amount && `You paid ${amount}.`,
    ],
    event_changed: ({ event, when, city }) => [
      `New date or place: ${event}`,
      `${when}, ${city}.`,
      'Your tickets are still valid. If you can no longer come, return them and get back all that you paid.',
    ],
    reminder: ({ event, when, city }) => [`Coming up: ${event}`, `${when}, ${city}.`, 'Show your ticket at the door.'],
    event_cancelled: ({ event, day, amount }) => [
      `Cancelled: ${event}`,
      `The event on ${day} will not take place, and its tickets are no longer valid.`,
      amount ? `You will be refunded ${amount}.` : 'Anything you paid will be refunded in full.',
    ],
    refund: ({ event, amount }) =>
      amount
        ? [`Refund: ${event}`, `${amount} is on its way back to you.`, BANK_DELAY]
        : [`Ticket cancelled: ${event}`, 'This free ticket is no longer valid, and its seat has been released.'],
    late_payment_refund: ({ event, amount }) => [
      `Payment refunded: ${event}`,
      'Your payment arrived after your booking had closed, so no ticket was issued.',
      amount && `${amount} is on its way back to you.`,
      BANK_DELAY,
    ],
    event_suspended: ({ event }) => [
      `On hold: ${event}`,
      'Our team has suspended this event while it looks into it. If it is cancelled, anything you paid will be refunded.',
    ],
    event_restored: ({ event, when, city }) => [
      `Going ahead: ${event}`,
      `${when}, ${city}.`,
      'The suspension is lifted, and your tickets are valid.',
    ],
    sale: ({ event, quantity, amount }) => [
      `New booking: ${event}`,
      amount ? `${tickets(quantity)} sold for ${amount}.` : `${tickets(quantity)} booked.`,
    ],
    payout: ({ event, amount }) => [
      `Payout sent: ${event}`,
      `${amount ?? 'Your share'} is on its way to your account.`,
      BANK_DELAY,
    ],
    own_event_featured: ({ event }) => [`Team pick: ${event}`, 'We love it. Your event is now featured on Home.'],
    own_event_suspended: ({ event }) => [
      `Your event is suspended: ${event}`,
      'It is hidden, and sales and check-in have stopped.',
      APPEAL,
    ],
    own_event_restored: ({ event }) => [`Your event is back: ${event}`, 'Our team has lifted its suspension.'],
    own_event_cancelled: ({ event }) => [
      `Your event was cancelled: ${event}`,
      'Your guests have been told, and anything they paid will be refunded.',
    ],
    account_suspended: () => [
      'Your account is suspended',
      'You can’t book or host for now, but you keep your tickets.',
      APPEAL,
    ],
    account_restored: () => ['Your account is active again', 'You can book and host as before.'],
    id_verified: () => [
      'Your identity is verified',
      'You can now book events for verified guests. We have deleted your photos.',
    ],
    id_rejected: () => ['We couldn’t verify your identity', 'We have deleted your photos. You can try with new ones.'],
    report_decided: ({ event, outcome }) => [
      `Your report: ${event}`,
      outcome === 'dismissed'
        ? 'Our team looked into it and found no breach of the rules.'
        : 'Our team looked into it and took action.',
      'Thank you for telling us.',
    ],
    support_reply: () => ['Support has replied', 'Open the conversation to read the answer.'],
  },
};
