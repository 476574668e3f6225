import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Fade } from '../components/ui/Fade';
import { useBottomEdge, useIsNarrow } from '../components/ui/frame';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { color, duration, radius, size, space, tint } from '../lib/theme/tokens';
import { useReducedMotion } from '../lib/theme/useReducedMotion';

const ICONS = { Browse: House, Search, Tickets: Ticket, Favourites: Heart, Profile: UserRound };
const MAX_WIDTH = 460;
const RIM = 5;
// The "tab" role maps to no VoiceOver trait.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

function Capsule({ index, width }) {
  const [place] = useState(() => new Animated.Value(index));
  const still = useReducedMotion();
  useEffect(() => {
    const slide = Animated.timing(place, {
      toValue: index,
      duration: still ? 0 : duration.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    slide.start();
    return () => slide.stop();
  }, [place, index, still]);
  const translateX = place.interpolate({ inputRange: [0, 1], outputRange: [0, width] });
  return <Animated.View style={[styles.capsule, { width, transform: [{ translateX }] }]} />;
}

export function PillTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const margin = useIsNarrow() ? space.xs : space.page;
  const width = Math.min(MAX_WIDTH, window.width - 2 * margin);

  function open(route, current) {
    // A press on the current tab is what scrolls it to its top.
    const press = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!current && !press.defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <View style={[styles.dock, { paddingBottom: useBottomEdge() }]}>
      <Fade />
      <View role="tablist" style={[styles.pill, { width }]}>
        <Capsule index={state.index} width={(width - 2 * (RIM + 1)) / state.routes.length} />
        {state.routes.map((route, index) => {
          const current = index === state.index;
          const tone = current ? 'lantern' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={current}
              style={styles.tab}
              onPress={() => open(route, current)}
            >
              <Icon icon={ICONS[route.name]} size={22} tone={tone} />
              <Text variant="small" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${route.name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  pill: {
    height: size.tabBar,
    padding: RIM,
    flexDirection: 'row',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
  capsule: {
    position: 'absolute',
    top: RIM,
    bottom: RIM,
    left: RIM,
    borderRadius: radius.round,
    backgroundColor: tint.lantern,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: radius.large },
});
