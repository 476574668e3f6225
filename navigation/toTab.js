import { StackActions } from '@react-navigation/native';

/** The action that closes every pushed screen and shows a tab. */
export const toTab = (screen, params) =>
  StackActions.popTo(
    'Tabs',
    screen === 'Home' ? { screen: 'Browse', params: { screen, pop: true } } : { screen, params },
  );
