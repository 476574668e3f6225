import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** What is true, and the one `action` (a Button's props) that changes it. */
export function EmptyState({ title, message, action, children, ...props }) {
  return (
    <Column gap="l" style={styles.state} {...props}>
      <Image source={require('../../assets/brand/empty.webp')} accessibilityLabel="" style={styles.picture} />
      <Column gap="xs">
        <Text variant="title" aria-level={2} centred>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" centred>
            {message}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingVertical: space.section },
  picture: { width: 220, height: 124, borderRadius: radius.large, alignSelf: 'center' },
  action: { alignSelf: 'center', minWidth: 200 },
});
