import { Image } from 'expo-image';

/** The lantern. Its glow spills over its neighbours, so it takes less room than it draws. */
export function Mark({ size = 44 }) {
  const glow = size * 0.2;
  const box = { width: size + 2 * glow, height: size + 2 * glow, margin: -glow };
  return (
    <Image source={require('../../assets/brand/mark.webp')} accessibilityLabel="" contentFit="contain" style={box} />
  );
}
