const letters = (text) =>
  text
    .normalize('NFD')
    .replace(/[^a-z]/gi, '')
    .toLowerCase();

/** The street and the town. Organisers often end the street with the town, after a comma or a postcode. */
export function fullAddress({ venue: { address }, city }) {
  if (!address) return city;
  return letters(address.split(/,|\d{5}/).at(-1)) === letters(city) ? address : `${address}, ${city}`;
}
