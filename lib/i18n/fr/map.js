export default {
  label: 'Carte',
  searchHere: 'Rechercher dans cette zone',
  nothingHere: 'Aucun événement dans cette zone',
};
