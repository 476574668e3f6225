import { DarkTheme } from '@react-navigation/native';
import { color } from './tokens';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: color.lantern,
    background: color.page,
    card: color.card,
    text: color.text,
    border: color.hairline,
    notification: color.link,
  },
};
