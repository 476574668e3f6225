import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { color, font } from '../../lib/theme/tokens';

const BADGE_SIZE = 20;

export function CountBadge({ count, style }) {
  if (!count) return null;
  // Paper's Badge has a fixed height, which clips scaled text.
  return (
    <Badge size={BADGE_SIZE} allowFontScaling={false} style={[styles.badge, style]}>
      {count > 99 ? '99+' : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    backgroundColor: color.link,
    color: color.page,
    fontFamily: font.strong,
    fontSize: 11,
    lineHeight: BADGE_SIZE,
    pointerEvents: 'none',
  },
});
