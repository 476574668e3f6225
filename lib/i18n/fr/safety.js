export default {
  report: {
    title: 'Signaler l’événement',
    reason: 'Motif',
    reasons: { scam: 'Arnaque', unsafe: 'Danger', inappropriate: 'Inapproprié', other: 'Autre' },
    examples: {
      scam: 'Faux événement, argent réclamé hors de Lampion',
      unsafe: 'Menaces, violence ou lieu dangereux',
      inappropriate: 'Contenu haineux, sexuel ou illégal',
      other: 'Tout ce que l’équipe devrait savoir',
    },
    note: 'Note (facultative)',
    anonymous: 'L’organisateur ne saura jamais qui l’a signalé.',
    send: 'Envoyer le signalement',
    sent: 'Signalement envoyé',
    thanks: 'Merci de veiller sur les autres',
    next: 'L’équipe va examiner cet événement et vous fera part de sa décision.',
    done: 'Terminé',
  },
  emergency: {
    title: 'Quelqu’un est en danger ?',
    message: 'Ne nous attendez pas. Ces numéros sont gratuits, jour et nuit.',
    17: 'Police',
    112: 'Urgences',
    114: 'Par SMS',
    tel: 'Appeler le {{number}}',
    sms: 'Écrire au {{number}}',
    noPhone: 'Cet appareil ne le permet pas. Joignez le {{number}} depuis un téléphone.',
  },
  block: {
    action: 'Bloquer {{name}}',
    offer: 'Vous ne verrez plus ses événements',
    question: 'Bloquer {{name}} ?',
    effect:
      'Ses événements vous seront masqués, sans que cette personne le sache. Vous pourrez la débloquer dans les réglages.',
    confirm: 'Bloquer',
    done: 'Vous avez bloqué {{name}}.',
  },
  identity: {
    title: 'Vérifier mon identité',
    status: { none: 'Non vérifiée', pending: 'En cours d’examen', verified: 'Vérifiée', rejected: 'Refusée' },
    none: {
      title: 'Montrez que c’est bien vous',
      message:
        'Les hôtes ouvrent leur porte à des inconnus. Une seule vérification donne accès à tous les événements qui la demandent.',
    },
    pending: {
      title: 'Nous examinons vos photos',
      message: 'Vous recevrez une notification dès la décision de l’équipe. Les deux photos seront alors supprimées.',
    },
    verified: {
      title: 'Votre identité est vérifiée',
      message:
        'Les événements pour invités vérifiés vous sont ouverts et votre profil porte son badge. Vos photos sont supprimées.',
    },
    rejected: {
      title: 'La vérification n’a pas abouti',
      message: 'Vos photos sont supprimées. Vous pouvez en envoyer de nouvelles.',
    },
    reason: 'Le motif de l’équipe',
    forEvent: 'Réservé aux invités vérifiés',
    whoSees: 'Seule l’équipe Lampion les voit',
    whoSeesDetail: 'Hôtes et invités ne voient qu’un badge.',
    whenDeleted: 'Supprimées après examen',
    whenDeletedDetail: 'Quelle que soit la réponse, seul le résultat est conservé.',
    id: { name: 'Pièce d’identité', hint: 'Carte, passeport ou permis, date de naissance lisible' },
    selfie: { name: 'Selfie', hint: 'Visage entier, bien éclairé, sans lunettes de soleil' },
    add: 'Ajouter',
    change: 'Changer',
    send: 'Envoyer pour vérification',
    backToEvent: 'Revenir à l’événement',
  },
  picture: { camera: 'Prendre une photo', library: 'Choisir dans mes photos', enlarge: 'Agrandir : {{name}}' },
};
