export default {
  label: 'Map',
  searchHere: 'Search this area',
  nothingHere: 'No events in this area',
  unavailable: 'The map is not available',
};
