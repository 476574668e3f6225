import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { color, font } from '../../lib/theme/tokens';

export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <Badge size={20} style={[styles.badge, style]}>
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
    pointerEvents: 'none',
  },
});
