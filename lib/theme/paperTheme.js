import { configureFonts } from 'react-native-paper';
import { color, font, tint } from './tokens';

// Written out whole: importing Paper's own dark theme would bundle every one of its components.
export const paperTheme = {
  dark: true,
  fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    primary: color.lantern,
    onPrimary: color.page,
    primaryContainer: tint.lantern,
    onPrimaryContainer: color.lantern,
    secondary: color.link,
    onSecondary: color.page,
    secondaryContainer: tint.link,
    onSecondaryContainer: color.link,
    background: color.page,
    onBackground: color.text,
    surface: color.card,
    onSurface: color.text,
    surfaceVariant: color.nested,
    onSurfaceVariant: color.secondary,
    surfaceDisabled: color.nested,
    onSurfaceDisabled: color.outline,
    outline: color.outline,
    outlineVariant: color.hairline,
    error: color.bad,
    onError: color.page,
    inverseSurface: color.nested,
    inverseOnSurface: color.text,
    inversePrimary: color.lantern,
    backdrop: color.backdrop,
    elevation: {
      level0: 'transparent',
      level1: color.card,
      level2: color.card,
      level3: color.card,
      level4: color.nested,
      level5: color.nested,
    },
  },
};
