import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { color, radius, size, space } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Row gap="xs" role={error ? 'alert' : undefined}>
      {Boolean(error) && <Icon icon={CircleAlert} size={15} tone="bad" />}
      <Text variant="label" tone={error ? 'bad' : 'secondary'} shrink>
        {error || hint}
      </Text>
    </Row>
  );
}

/** A label above a control, with a `note` such as a counter beside it, and its error or hint below. */
export function Field({ label, labelVariant = 'labelStrong', note, hint, error, style, children }) {
  return (
    <Column style={[styles.field, style]}>
      <Row spread>
        <Text variant={labelVariant} shrink>
          {label}
        </Text>
        {Boolean(note) && (
          <Text variant="label" tone="secondary">
            {note}
          </Text>
        )}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The outline that typed and picked fields share. */
export const fieldBox = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  focused: { borderColor: color.link, boxShadow: `0 0 0 1px ${color.link}` },
  invalid: { borderColor: color.bad, boxShadow: `0 0 0 1px ${color.bad}` },
});
