import { fullAddress } from './address';

test.each([
  ['12 rue d’Ivry', 'Lyon', '12 rue d’Ivry, Lyon'],
  ['12 rue de Lyon', 'Lyon', '12 rue de Lyon, Lyon'],
  ['12 rue d’Ivry 69004 LYON', 'Lyon', '12 rue d’Ivry 69004 LYON'],
  ['Place du Peuple, saint etienne', 'Saint-Étienne', 'Place du Peuple, saint etienne'],
  [null, 'Lyon', 'Lyon'],
])('%s in %s names the town once', (address, city, written) => {
  expect(fullAddress({ venue: { address }, city })).toBe(written);
});
