import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside any screen, as a tapped notification does. */
export const appNavigator = createNavigationContainerRef();
