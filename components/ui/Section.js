import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A serif heading over its content, with an optional `{ label, onPress }` link beside it. */
export function Section({ title, action, children }) {
  return (
    <Column gap="m">
      <Row spread>
        <Text variant="heading" shrink>
          {title}
        </Text>
        {action && <Button kind="plain" small style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -space.m, marginRight: -space.s } });
