import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { rememberText } from '../../lib/search/pastSearches';
import { changeSearch, searchOpening } from '../../lib/search/useSearch';
import { routeInText } from '../../lib/sharing/readLink';
import { SearchInput } from '../ui/SearchInput';

const TYPING_PAUSE_MS = 120;
// Android does not open the keyboard for an input that is focused before its screen is attached to the window.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

/** Searches as one types, and opens a link that is pasted. A keystroke redraws nothing but the field. */
export function SearchField({ text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useRef(null);
  const [unsent, setUnsent] = useState(null);
  const send = useDebouncedCallback((typed) => {
    changeSearch({ text: typed });
    setUnsent(null);
  }, TYPING_PAUSE_MS);

  useFocusEffect(
    useCallback(() => {
      if (!searchOpening.take('typing')) return undefined;
      const timer = setTimeout(() => input.current.focus(), FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  function type(typed) {
    const route = routeInText(typed);
    if (route) navigation.navigate(...route);
    setUnsent(route ? '' : typed);
    send(route ? '' : typed);
  }

  const shown = unsent ?? text;
  return (
    <SearchInput
      ref={input}
      label={t('common.tabs.Search')}
      placeholder={t('discovery.search.placeholder')}
      maxLength={2000}
      value={shown}
      style={styles.field}
      onChangeText={type}
      onBlur={() => rememberText(shown)}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
