import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { explain } from '../../lib/i18n/explain';
import { radius, space, tint } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A tinted panel that says what is going on. `children`, such as a button, go under the words. */
export function Notice({ icon = Info, tone = 'link', title, message, children, ...props }) {
  return (
    <Row top gap="m" style={[styles.panel, { backgroundColor: tint[tone] }]} {...props}>
      <Icon icon={icon} tone={tone} />
      <Column fill gap="xs">
        {Boolean(title) && <Text variant="strong">{title}</Text>}
        {Boolean(message) && <Text variant="label">{message}</Text>}
        {children}
      </Column>
    </Row>
  );
}

/** Why a write failed, beside its button. Draws nothing without an error. */
export function ErrorNotice({ error, ...props }) {
  const message = error && explain(error);
  useAnnouncement(message);
  return error ? <Notice role="alert" icon={CircleAlert} tone="bad" message={message} {...props} /> : null;
}

const styles = StyleSheet.create({ panel: { padding: space.m, borderRadius: radius.control } });
