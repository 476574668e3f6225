import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { MembersOnly } from './MembersOnly';
import { ALL_ROUTES } from './routes';

function Page({ children }) {
  return <View style={[styles.page, !useIsFocused() && styles.covered]}>{children}</View>;
}

function componentFor({ name, component, load, access }) {
  const Content = component ?? lazy(load);
  return function Route(props) {
    const content = <Content {...props} />;
    return (
      <Page>
        <Suspense>
          {access ? (
            <MembersOnly routeName={name} staff={access === 'staff'}>
              {content}
            </MembersOnly>
          ) : (
            content
          )}
        </Suspense>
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
