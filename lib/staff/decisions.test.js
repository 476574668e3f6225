import { eventDecisions } from './decisions';

const upcoming = { status: 'published', featured: false, canBeFeatured: true, reports: {}, ownOpenReports: 0 };
const reported = { reports: { open: { count: 2 } } };
const withStatus = (status) => ({ status, canBeFeatured: false });

test.each([
  ['upcoming', {}, ['suspendEvent', 'feature']],
  ['featured', { featured: true }, ['suspendEvent', 'unfeature']],
  ['ended, whose payout a suspension would hold', withStatus('ended'), ['suspendEvent']],
  ['cancelled', withStatus('cancelled'), []],
  ['suspended', withStatus('suspended'), ['cancelEvent', 'restoreEvent']],
  ['reported', reported, ['dismissReports', 'suspendEvent']],
  ['featured and reported', { ...reported, featured: true }, ['unfeature', 'dismissReports', 'suspendEvent']],
  ['suspended and reported', { ...reported, ...withStatus('suspended') }, ['dismissReports', 'actionReports']],
  ['reported by the reader alone', { ...reported, ownOpenReports: 2 }, ['suspendEvent', 'feature']],
])('the decisions on an event that is %s', (_, state, decisions) => {
  expect(eventDecisions({ ...upcoming, ...state })).toEqual(decisions);
});
