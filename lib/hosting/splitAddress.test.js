import { splitAddress } from './splitAddress';

test.each([
  ['12 rue d’Ivry, 69004 Lyon', '12 rue d’Ivry', '69004 Lyon'],
  ['12 rue d’Ivry 69004', '12 rue d’Ivry', '69004'],
  ['Place des Lices 35000 Rennes', 'Place des Lices', '35000 Rennes'],
  [' 12, rue d’Ivry, Lyon, France ', '12, rue d’Ivry', 'Lyon'],
  ['12, rue d’Ivry', '', '12, rue d’Ivry'],
  ['69004 Lyon', '', '69004 Lyon'],
  ['Lyon 69004', '', 'Lyon 69004'],
  ['saint denis, 974', '', 'saint denis, 974'],
])('“%s” is the street “%s” in “%s”', (typed, street, place) => {
  expect(splitAddress(typed)).toEqual({ street, place });
});
