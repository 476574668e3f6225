import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../lib/theme/tokens';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchInput(props) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon={X}
      kind="plain"
      tone="secondary"
      label={t('common.clear')}
      style={styles.clear}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <Input
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={100}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -space.m } });
