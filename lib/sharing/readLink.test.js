import fc from 'fast-check';
import { routeInText } from './readLink';

test('an invitation is found in a message, whatever a messenger adds around it', () => {
  const parts = [
    fc.constantFrom('', 'Viens ! ', '(', '« ', '\n'),
    fc.constantFrom(
      'https://lampion.example/i/',
      'lampion://i/',
      'https://redirect.example/?u=https%3A%2F%2Flampion.example%2Fi%2F',
    ),
    fc.stringMatching(/^[0-9a-f]{32}$/),
    fc.constantFrom('', '.', ').', ' à samedi', '?fbclid=IwAR2x', '/', '…', '_', '\u200b', '#top'),
  ];
  fc.assert(
    fc.property(...parts, (before, base, token, after) => {
      expect(routeInText(before + base + token + after)).toEqual(['Invitation', { token }]);
    }),
  );
});

test('a public event’s link leads to it, and plain words lead nowhere', () => {
  const eventId = '3f2b8c1e-9d4a-4c6b-8e2f-7a1b5c9d3e0f';
  expect(routeInText(`https://lampion.example/e/${eventId}.`)).toEqual(['Event', { eventId }]);
  expect(routeInText('rock/i/roll')).toBeNull();
});
