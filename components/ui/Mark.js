import { Image } from 'expo-image';

export const Mark = ({ size = 40 }) => (
  <Image
    source={require('../../assets/brand/mark.webp')}
    accessibilityLabel=""
    contentFit="contain"
    style={{ width: size * 0.8, height: size }}
  />
);
