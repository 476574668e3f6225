import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { selectWelcomed } from '../lib/store/sessionSlice';
import { store } from '../lib/store/store';
import { navigationTheme } from '../lib/theme/navigationTheme';
import { appNavigator } from './appNavigator';
import { links } from './links';
import { preloadScreens } from './preloadScreens';
import { routeComponents } from './routeComponents';
import { PUSHED_ROUTES } from './routes';
import { Tabs } from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();
const documentTitle = { formatter: (options) => [options?.title, 'Lampion'].filter(Boolean).join(' · ') };

export function AppNavigation() {
  const [firstScreen] = useState(() => (selectWelcomed(store.getState()) ? 'Tabs' : 'Welcome'));
  return (
    <NavigationContainer
      ref={appNavigator}
      theme={navigationTheme}
      linking={links}
      documentTitle={documentTitle}
      onReady={preloadScreens}
    >
      <Stack.Navigator initialRouteName={firstScreen} screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED_ROUTES.map(({ name, options }) => (
          <Stack.Screen key={name} name={name} component={routeComponents[name]} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
