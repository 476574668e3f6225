import { distanceKm, quantile } from './geometry.js';

const SHARES = { 'median km': 0.5, '95% km': 0.95, '99% km': 0.99, 'worst km': 1 };

/** How far the towns lie from their true points, as rows for `console.table`. */
export function measureErrors(towns, truePoints) {
  const checked = towns.filter(({ code }) => truePoints.has(code));
  const samples = Object.entries({
    sourced: checked.filter((town) => !town.isEstimated),
    estimated: checked.filter((town) => town.isEstimated),
    all: checked,
  }).filter(([, sample]) => sample.length > 0);

  return Object.fromEntries(
    samples.map(([label, sample]) => {
      const errors = sample.map((town) => distanceKm(town, truePoints.get(town.code)));
      const figures = Object.entries(SHARES).map(([name, share]) => [name, Number(quantile(errors, share).toFixed(2))]);
      return [label, { towns: sample.length, ...Object.fromEntries(figures) }];
    }),
  );
}
