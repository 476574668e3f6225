import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { size, space } from '../../lib/theme/tokens';
import { BackButton } from './BackButton';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { useRefresh } from './useRefresh';

// A browser cannot pull to refresh.
function RefreshButton({ onRefresh }) {
  const { t } = useTranslation();
  const { refreshing, refresh } = useRefresh(onRefresh);
  return <IconButton icon={RefreshCw} label={t('common.refresh')} busy={refreshing} onPress={refresh} />;
}

/** `leave` is `'back'`, `'close'`, or null for a tab, whose title is larger. */
export function Header({ title, leave = 'back', onLeave, action, onRefresh, gutter = space.page }) {
  return (
    <Row gap="m" style={[styles.header, { paddingHorizontal: gutter }]}>
      {leave && <BackButton closes={leave === 'close'} {...(onLeave && { onPress: onLeave })} />}
      <Text variant={leave ? 'heading' : 'display'} aria-level={1} maxFontSizeMultiplier={1.4} fill>
        {title}
      </Text>
      {action}
      {Platform.OS === 'web' && onRefresh && <RefreshButton onRefresh={onRefresh} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: size.touch + 2 * space.m, paddingVertical: space.s } });
