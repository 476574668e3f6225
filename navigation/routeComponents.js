import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { onDemand } from '../components/ui/onDemand';
import { UnloadedScreen } from '../screens/UnloadedScreen';
import { MembersOnly } from './MembersOnly';
import { ALL_ROUTES } from './routes';

function Page({ children }) {
  return <View style={[styles.page, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screens = Object.fromEntries(
  ALL_ROUTES.map(({ name, component, load }) => [name, component ?? onDemand(load, UnloadedScreen)]),
);

function componentFor({ name, access }) {
  const Content = screens[name];
  return function Route(props) {
    const content = <Content {...props} />;
    return (
      <Page>
        {access ? (
          <MembersOnly routeName={name} staff={access === 'staff'}>
            {content}
          </MembersOnly>
        ) : (
          content
        )}
      </Page>
    );
  };
}

export const routeComponents = Object.fromEntries(ALL_ROUTES.map((route) => [route.name, componentFor(route)]));

const styles = StyleSheet.create({
  page: { flex: 1 },
  // A browser would let the keyboard wander into the tabs behind this one.
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
