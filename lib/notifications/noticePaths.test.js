import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { appNavigator } from '../../navigation/appNavigator';
import { links } from '../../navigation/links';
import { openPath } from '../../navigation/openPath';
import { describeNotice } from '../../supabase/functions/_shared/rules/notices/describeNotice';
import { en } from '../../supabase/functions/_shared/rules/notices/en';

jest.mock('expo-linking', () => ({ createURL: () => 'lampion://' }));
jest.mock('../../screens/discovery/HomeScreen', () => () => null);
jest.mock('../../screens/NotFoundScreen', () => () => null);
jest.useFakeTimers();

const Stack = createStackNavigator();
const Blank = () => null;

test('a path opened before the first screen is up shows over it', async () => {
  const opening = openPath('/inbox');
  render(
    <NavigationContainer ref={appNavigator}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Blank} />
        <Stack.Screen name="Inbox" component={Blank} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => opening);
  expect(appNavigator.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Inbox']);
}, 60_000);

test.each(Object.keys(en.kinds))('a %s notice leads to a screen of the app', (kind) => {
  const { path } = describeNotice({ kind, data: { eventId: 'e1', orderId: 'o1', threadId: 't1' } }, 'en');
  expect(links.getStateFromPath(path, links.config).routes.at(-1).name).not.toBe('NotFound');
});
