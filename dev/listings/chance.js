import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Draws that are the same on every run with this seed. */
export function seededChance(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    oneIn: (odds) => between(1, odds) === 1,
    pick: (choices) => choices[between(0, choices.length - 1)],
    /** Zipf's law: the nth choice comes up about n times less often than the first. */
    pickEarly: (choices) => choices[Math.floor((choices.length + 1) ** (between(0, 999_999) / 1e6)) - 1],
  };
}
