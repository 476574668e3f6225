import fc from 'fast-check';

// Hermes has none of these, so they go before anything is loaded.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.DateTimeFormat.prototype.formatRange;
const { i18n } = jest.requireActual('../i18n/i18n');
const { createFormat } = jest.requireActual('./createFormat');

const [french, english] = ['fr', 'en'].map((language) => createFormat(i18n.getFixedT(language), language));
const plain = (text) => text.replace(/\s/g, ' ');

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-06-01T12:00Z') }));
afterAll(() => jest.useRealTimers());

const fridayInGuadeloupe = {
  timeZone: 'America/Guadeloupe',
  localStart: '2027-06-11T21:00',
  startAt: '2027-06-12T01:00Z',
};

test('an event is told by its own clock, with the zone named', () => {
  expect(plain(french.start(fridayInGuadeloupe))).toBe('ven. 11 juin · 21:00 (heure de Guadeloupe)');
});

test('a party that ends by dawn is one night, and a festival names its last day', () => {
  expect(english.end({ ...fridayInGuadeloupe, localEnd: '2027-06-12T05:00' })).toBe('Until 05:00');
  expect(english.end({ ...fridayInGuadeloupe, localEnd: '2027-06-13T22:00' })).toBe('Until Sun 13 Jun · 22:00');
});

test('the small hours still belong to tonight', () => {
  const at = (localStart, startAt) => english.friendlyStart({ ...fridayInGuadeloupe, localStart, startAt });
  expect(at('2027-06-02T00:30', '2027-06-02T04:30Z')).toMatch(/^Tonight · 00:30/);
  expect(at('2027-06-02T06:00', '2027-06-02T10:00Z')).toMatch(/^Tomorrow · 06:00/);
});

test('counts agree with each language’s plural, and stop at 999+', () => {
  expect([0, 1, 2, 1000].map(french.eventCount)).toEqual([
    '0 événement',
    '1 événement',
    '2 événements',
    '999+ événements',
  ]);
  expect([0, 1].map(english.eventCount)).toEqual(['0 events', '1 event']);
});

test('a price is written to the cent', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), (cents) => {
      const [euros, decimals = '00'] = french.price(cents).replace(/[\s€]/g, '').split(',');
      expect(Number(euros + decimals)).toBe(cents);
    }),
  );
  expect(french.price(0)).toBe('Gratuit');
});

test('a distance is no more exact than the rounded point behind it', () => {
  expect([0, 0.64, 1.44, 25.4].map(french.distance).map(plain)).toEqual(['100 m', '600 m', '1,4 km', '25 km']);
});
