import { BLANK_EVENT } from './formValues';
import { previewOf } from './previewOf';

const HOST = { name: 'Malik', town: { name: 'Lyon', timeZone: 'Europe/Paris' } };
const GOSIER = { name: 'Le Gosier', timeZone: 'America/Guadeloupe', lat: 16.2, lng: -61.5 };
const venue = { town: GOSIER, name: 'Chez Malik', address: '3 rue de la Plage', point: null };

const preview = (values) => previewOf({ ...BLANK_EVENT, ...values }, HOST, 'Untitled');

test.each([
  [{ start: '2027-04-03T20:00' }, '2027-04-03T18:00:00.000Z'],
  [{ start: '2027-03-28T01:30' }, '2027-03-28T00:30:00.000Z'],
  [{ start: '2027-04-03T21:00', venue }, '2027-04-04T01:00:00.000Z'],
])('times are read in the zone of the venue: %j', (values, startAt) => {
  expect(preview(values)).toMatchObject({ localStart: values.start, startAt });
});

test('a private event shows no address, as for a guest without a ticket', () => {
  expect(preview({ venue }).venue).toMatchObject({ address: '3 rue de la Plage', approximate: true });
  expect(preview({ venue, visibility: 'private' }).venue).toBeNull();
});

test('a blank or faulty field does not stop the preview', () => {
  expect(preview({ price: 'abc', ageMin: '3' })).toMatchObject({
    title: 'Untitled',
    city: 'Lyon',
    priceCents: 0,
    ageMin: 18,
  });
});
