const BANK_DELAY = 'Comptez quelques jours selon votre banque.';
const APPEAL = 'S’il s’agit d’une erreur, écrivez à l’assistance.';

const plural = (count) => (count > 1 ? 's' : '');

export const fr = {
  when: (day, clock) => `${day} à ${clock}`,
  reason: (reason) => `Motif : ${reason}`,
  unknownKind: ['Du nouveau sur Lampion', 'Mettez l’application à jour pour lire ce message.'],
  kinds: {
    purchase: ({ event, when, city, quantity, amount }) => [
      `C’est réservé : ${event}`,
      `${when}, ${city}.`,
      quantity === 1 ? 'Votre billet est prêt.' : `Vos ${quantity} billets sont prêts.`,
      amount && `Vous avez payé ${amount}.`,
    ],
    event_changed: ({ event, when, city }) => [
      `Changement de date ou de lieu : ${event}`,
      `${when}, ${city}.`,
      'Vos billets restent valables. Si vous ne pouvez plus venir, rendez-les : toute somme payée vous sera remboursée.',
    ],
    reminder: ({ event, when, city }) => [
      `C’est bientôt : ${event}`,
      `${when}, ${city}.`,
      'Présentez votre billet à l’entrée.',
    ],
    event_cancelled: ({ event, day, amount }) => [
      `Événement annulé : ${event}`,
      `L’événement du ${day} n’aura pas lieu, et ses billets ne sont plus valables.`,
      amount ? `Nous vous remboursons ${amount}.` : 'Toute somme payée vous sera intégralement remboursée.',
    ],
    refund: ({ event, amount }) =>
      amount
        ? [`Remboursement : ${event}`, `Nous vous remboursons ${amount}.`, BANK_DELAY]
        : [`Billet annulé : ${event}`, 'Ce billet gratuit n’est plus valable, et sa place a été libérée.'],
    late_payment_refund: ({ event, amount }) => [
      `Paiement remboursé : ${event}`,
      'Votre paiement est arrivé après la clôture de votre réservation : aucun billet n’a été émis.',
      amount && `Nous vous remboursons ${amount}.`,
      BANK_DELAY,
    ],
    event_suspended: ({ event }) => [
      `Événement suspendu : ${event}`,
      'Notre équipe l’a suspendu le temps d’une vérification. S’il est annulé, toute somme payée vous sera remboursée.',
    ],
    event_restored: ({ event, when, city }) => [
      `Événement maintenu : ${event}`,
      `${when}, ${city}.`,
      'La suspension est levée et vos billets sont valables.',
    ],
    sale: ({ event, quantity, amount }) => [
      `Nouvelle réservation : ${event}`,
      amount
        ? `${quantity} billet${plural(quantity)} vendu${plural(quantity)} pour ${amount}.`
        : `${quantity} billet${plural(quantity)} réservé${plural(quantity)}.`,
    ],
    payout: ({ event, amount }) => [
      `Versement envoyé : ${event}`,
      `Nous versons ${amount ?? 'votre part'} sur votre compte.`,
      BANK_DELAY,
    ],
    own_event_featured: ({ event }) => [
      `Choix de l’équipe : ${event}`,
      'L’équipe a adoré. Votre événement est à l’affiche sur l’accueil.',
    ],
    own_event_suspended: ({ event }) => [
      `Votre événement est suspendu : ${event}`,
      'Il est masqué, et les ventes comme les entrées sont arrêtées.',
      APPEAL,
    ],
    own_event_restored: ({ event }) => [`Votre événement est rétabli : ${event}`, 'Notre équipe a levé sa suspension.'],
    own_event_cancelled: ({ event }) => [
      `Votre événement a été annulé : ${event}`,
      'Vos invités sont prévenus, et toute somme payée leur sera remboursée.',
    ],
    account_suspended: () => [
      'Votre compte est suspendu',
      'Vous ne pouvez plus réserver ni organiser pour le moment, mais vous gardez vos billets.',
      APPEAL,
    ],
    account_restored: () => ['Votre compte est rétabli', 'Vous pouvez de nouveau réserver et organiser.'],
    id_verified: () => [
      'Votre identité est vérifiée',
      'Les événements réservés aux invités vérifiés vous sont ouverts. Nous avons supprimé vos photos.',
    ],
    id_rejected: () => [
      'Nous n’avons pas pu vérifier votre identité',
      'Nous avons supprimé vos photos. Vous pouvez en envoyer de nouvelles.',
    ],
    report_decided: ({ event, outcome }) => [
      `Votre signalement : ${event}`,
      outcome === 'dismissed'
        ? 'Notre équipe l’a examiné et n’a relevé aucun manquement aux règles.'
        : 'Notre équipe l’a examiné et a pris des mesures.',
      'Merci de votre vigilance.',
    ],
    support_reply: () => ['L’assistance vous a répondu', 'Ouvrez la conversation pour lire sa réponse.'],
  },
};
