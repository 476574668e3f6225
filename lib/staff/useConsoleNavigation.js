import { useNavigation, useRoute } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { size } from '../theme/tokens';

/** Whether the rail, the queue and a file fit side by side. */
export const useIsDesk = () => useWindowDimensions().width >= size.grid;

/** A desk changes panes in place, where a phone pushes a screen for each step. */
export function useConsoleNavigation() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const isDesk = useIsDesk();
  const follow = (queue, id) => navigation.push('Staff', { queue, id });

  return {
    show: isDesk ? (queue, id) => navigation.setParams({ queue, id }) : follow,
    /** Opens a file that the current one names, so that Back returns here. */
    follow,
    /** Goes on to the next item, once this one has left `queue`. */
    moveOnFrom(queue) {
      if (params?.queue !== queue || !navigation.isFocused()) return;
      if (isDesk) navigation.setParams({ id: undefined });
      else navigation.goBack();
    },
  };
}
