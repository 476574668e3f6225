import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/Layout';

/** Two fields side by side, sharing the line as their least `widths` do. Large text puts one under the other. */
export function FieldPair({ widths = [130, 130], children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row top wrap gap="m">
      {Children.toArray(children).map((field, index) => (
        <View key={field.key} style={{ flexGrow: widths[index], flexShrink: 1, flexBasis: widths[index] * fontScale }}>
          {field}
        </View>
      ))}
    </Row>
  );
}
