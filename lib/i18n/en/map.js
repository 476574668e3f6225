export default {
  label: 'Map',
  searchHere: 'Search this area',
  nothingHere: 'No event in this area',
  unavailable: 'The map is not available',
};
