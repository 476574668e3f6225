import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { i18n } from '../i18n/i18n';
import { askToConfirm } from './askToConfirm';

const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.stay'),
    danger: true,
  });

/** Asks before a screen with `unsaved` input is left. Returns what to call before leaving on purpose. */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const allowed = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (leaving) => {
        if (!unsaved || allowed.current) return;
        leaving.preventDefault();
        if (!(await askToDiscard())) return;
        onDiscard?.();
        navigation.dispatch(leaving.data.action);
      }),
    [navigation, unsaved, onDiscard],
  );

  return useCallback(() => {
    allowed.current = true;
  }, []);
}
