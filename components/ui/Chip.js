import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { color, radius, size, space, tint } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A shortcut; with `selected` (true or false), an option; with `removable`, an active filter that a tap removes. */
export function Chip({ label, icon, count, selected, removable, style, ...props }) {
  const { t } = useTranslation();
  const active = selected || removable;
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      label={removable ? t('common.remove', { name: label }) : undefined}
      hitSlop={(size.touch - size.chip) / 2}
      style={[styles.chip, active && styles.active, style]}
      {...props}
    >
      {glyph && <Icon icon={glyph} size={15} tone={active ? 'link' : 'lantern'} />}
      <Text variant="labelStrong" tone={active ? 'link' : 'text'} shrink>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" tone="secondary">
          {count}
        </Text>
      )}
      {removable && <Icon icon={X} size={14} tone="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.chip,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.hairline,
    backgroundColor: color.nested,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  active: { borderColor: color.link, backgroundColor: tint.link },
});
