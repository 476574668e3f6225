import { StyleSheet, View } from 'react-native';
import { color, radius } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A fact: an icon on its tile (or any `leading` element), a title, a detail, and `children` at the end. */
export function IconRow({ icon, tone = 'lantern', leading, title, titleTone, detail, children, style }) {
  return (
    <Row gap="m" style={style}>
      {icon ? (
        <View style={styles.tile}>
          <Icon icon={icon} tone={tone} />
        </View>
      ) : (
        leading
      )}
      <Column fill>
        <Text variant="strong" tone={titleTone}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="label" tone="secondary">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    backgroundColor: color.nested,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
