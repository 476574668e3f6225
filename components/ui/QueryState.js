import { isPassing } from '../../lib/AppError';
import { ErrorState } from './ErrorState';
import { Placeholder } from './Placeholder';

/** Saved data outlives a lost network, but not the server's refusal. */
export const hasUsableData = ({ data, error }) => data !== undefined && (!error || isPassing(error));

/** Draws `children(data)`, or the query's failure, or `placeholder` bones while it loads. */
export function QueryState({ query, placeholder, children }) {
  if (hasUsableData(query)) return children(query.data);
  return query.error ? <ErrorState query={query} /> : <Placeholder>{placeholder}</Placeholder>;
}
