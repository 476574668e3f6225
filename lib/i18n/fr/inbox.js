export default {
  title: 'Notifications',
  bell_one: 'Notifications, {{count}} non lue',
  bell_other: 'Notifications, {{count}} non lues',
  unread: 'Nouveau',
  empty: {
    title: 'Rien de neuf pour l’instant',
    message: 'Vos réservations, vos rappels et tout changement dans vos événements s’afficheront ici.',
  },
  push: {
    channel: 'Réservations et événements',
    title: 'On vous tient au courant ?',
    message:
      'Recevez un rappel la veille, et sachez aussitôt si un événement est déplacé ou annulé. Vous choisissez ce que vous recevez dans les réglages.',
    accept: 'Activer les notifications',
  },
};
