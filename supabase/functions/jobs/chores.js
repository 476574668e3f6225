import { chores } from './registry.js';
import { withinTimeLimit } from './timeLimit.js';

/** Runs every chore, whatever becomes of the others, and returns the errors of those that failed. */
export async function runChores() {
  const failures = [];
  for (const chore of chores) {
    await withinTimeLimit(chore).catch((error) => {
      console.error(`Chore ${chore.name} failed`, error);
      failures.push(`${chore.name}: ${error}`);
    });
  }
  return failures;
}
