import { DecisionButton } from './DecisionButton';

/** Suspends an account, or restores it. */
export function AccountButton({ person, ...button }) {
  const name = person.suspended ? 'restoreUser' : 'suspendUser';
  return <DecisionButton key={name} name={name} input={{ userId: person.id }} person={person} {...button} />;
}
