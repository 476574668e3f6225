export default {
  label: 'Carte',
  searchHere: 'Rechercher dans cette zone',
  nothingHere: 'Aucun événement dans cette zone',
  unavailable: 'La carte n’est pas disponible',
};
