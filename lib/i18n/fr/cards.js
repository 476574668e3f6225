export default {
  status: {
    draft: 'Brouillon',
    published: 'Publié',
    ended: 'Terminé',
    cancelled: 'Annulé',
    suspended: 'Suspendu',
    withdrawn: 'Retiré',
  },
  private: 'Privé',
  started: 'En cours',
  soldOut: 'Complet',
  fewSeats_one: 'Dernière place',
  fewSeats_other: 'Plus que {{count}} places',
  verifiedGuests: 'Invités vérifiés',
  save: 'Ajouter {{title}} aux favoris',
  unsave: 'Retirer {{title}} des favoris',
};
