import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { rememberText } from '../../lib/search/pastSearches';
import { changeSearch, searchOpening } from '../../lib/search/useSearch';
import { routeInText } from '../../lib/sharing/readLink';
import { SearchInput } from '../ui/SearchInput';

const DEBOUNCE_MS = 120;
// Android does not open the keyboard for an input that is focused before its screen is attached to the window.
const FOCUS_DELAY_MS = Platform.OS === 'android' ? 100 : 0;

/** Debounces its input into the search `text`, and opens a pasted link. A keystroke re-renders only this field. */
export function SearchField({ text }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const input = useRef(null);
  const [pendingText, setPendingText] = useState(null);
  const submitText = useDebouncedCallback((newText) => {
    changeSearch({ text: newText });
    setPendingText(null);
  }, DEBOUNCE_MS);

  useFocusEffect(
    useCallback(() => {
      if (!searchOpening.take('typing')) return undefined;
      const timer = setTimeout(() => input.current.focus(), FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  function handleChangeText(newText) {
    const route = routeInText(newText);
    if (route) navigation.navigate(...route);
    setPendingText(route ? '' : newText);
    submitText(route ? '' : newText);
  }

  const displayedText = pendingText ?? text;
  return (
    <SearchInput
      ref={input}
      label={t('common.tabs.Search')}
      placeholder={t('discovery.search.placeholder')}
      maxLength={2000}
      value={displayedText}
      style={styles.field}
      onChangeText={handleChangeText}
      onBlur={() => rememberText(displayedText)}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
