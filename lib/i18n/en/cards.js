export default {
  status: {
    draft: 'Draft',
    published: 'Published',
    ended: 'Ended',
    cancelled: 'Cancelled',
    suspended: 'Suspended',
    withdrawn: 'Withdrawn',
  },
  private: 'Private',
  started: 'Under way',
  soldOut: 'Sold out',
  fewSeats_one: '{{count}} seat left',
  fewSeats_other: '{{count}} seats left',
  verifiedGuests: 'Verified guests',
  save: 'Add {{title}} to favourites',
  unsave: 'Remove {{title}} from favourites',
};
