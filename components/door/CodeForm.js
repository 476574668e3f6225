import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { explain } from '../../lib/i18n/explain';
import { type } from '../../lib/theme/tokens';
import { cleanCode, isWholeCode, MAX_CODE_LENGTH } from '../../supabase/functions/_shared/rules/doorCodes';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { TextField } from '../ui/TextField';

/** Manual entry, bound to `useScanner`, which keeps the draft when a code finds no ticket. */
export function CodeForm({ scanner, autoFocus, onSent }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'door.code' });
  const [refusedDraft, setRefusedDraft] = useState(null);

  function submit() {
    const code = cleanCode(scanner.draft);
    if (!isWholeCode(code)) setRefusedDraft(scanner.draft);
    else if (!scanner.checking) {
      scanner.typed(code);
      onSent?.();
    }
  }

  return (
    <Column gap="m">
      <TextField
        label={t('label')}
        hint={t('hint')}
        error={scanner.draft === refusedDraft && explain('door_code_format')}
        value={scanner.draft}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={MAX_CODE_LENGTH}
        inputStyle={styles.code}
        onChangeText={scanner.setDraft}
        onSubmitEditing={submit}
      />
      <Button kind={autoFocus ? 'filled' : 'outlined'} label={t('check')} busy={scanner.checking} onPress={submit} />
    </Column>
  );
}

const styles = StyleSheet.create({ code: { ...type.bigFigure, letterSpacing: 3 } });
