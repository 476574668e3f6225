import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { color } from '../../lib/theme/tokens';

/** Spins only for a refresh that the person asked for, not for those that run in the background. */
export function useRefresh(onRefresh) {
  const { isPending: refreshing, mutate } = useMutation({ mutationFn: async () => void (await onRefresh()) });
  const refresh = () => mutate();
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={color.lantern}
      colors={[color.lantern]}
      progressBackgroundColor={color.nested}
    />
  );
  return { refreshing, refresh, refreshControl };
}
