import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import { PillTabBar } from './PillTabBar';
import { routeComponents } from './routeComponents';
import { BROWSE_ROUTES, TAB_ROUTES } from './routes';
import { useStackOptions } from './useStackOptions';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

function Browse() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {BROWSE_ROUTES.map(({ name }) => (
        <Stack.Screen key={name} name={name} component={routeComponents[name]} />
      ))}
    </Stack.Navigator>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <PillTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Browse" component={Browse} />
      {TAB_ROUTES.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={routeComponents[name]} />
      ))}
    </Tab.Navigator>
  );
}
