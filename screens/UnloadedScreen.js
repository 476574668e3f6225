import { ErrorState } from '../components/ui/ErrorState';
import { Screen } from '../components/ui/Screen';

/** Stands in for a screen whose code a browser could not fetch. */
export const UnloadedScreen = ({ query }) => (
  <Screen title="Lampion">
    <ErrorState query={query} />
  </Screen>
);
