import { Easing, Platform } from 'react-native';
import { duration } from '../lib/theme/tokens';
import { useReducedMotion } from '../lib/theme/useReducedMotion';

const timing = { animation: 'timing', config: { duration: duration.normal, easing: Easing.out(Easing.cubic) } };

const fadeAndRise = ({ current: { progress } }) => ({
  cardStyle: {
    opacity: progress,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [14, 0] }) }],
  },
});

// Without `flex`, a card in a browser grows with its content instead of scrolling.
const BASE_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// `animation: 'none'` would otherwise disable the iOS swipe-back gesture.
const NO_ANIMATION_OPTIONS = { ...BASE_OPTIONS, animation: 'none', gestureEnabled: Platform.OS === 'ios' };
const ANIMATED_OPTIONS = {
  ...BASE_OPTIONS,
  transitionSpec: { open: timing, close: timing },
  cardStyleInterpolator: fadeAndRise,
};

// In a browser the stack hides covered screens from the keyboard only when it does not animate.
export const useStackOptions = () =>
  useReducedMotion() || Platform.OS === 'web' ? NO_ANIMATION_OPTIONS : ANIMATED_OPTIONS;
