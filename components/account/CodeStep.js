import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { checkCode, sendCode } from '../../lib/account/authRepository';
import { codeSchema } from '../../lib/account/schemas';
import { useCountdown } from '../../lib/account/useCountdown';
import { toast } from '../../lib/feedback/toast';
import { useAndroidBack } from '../../lib/feedback/useAndroidBack';
import { font, space } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Column } from '../ui/Layout';
import { Mark } from '../ui/Mark';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

// Hosted Supabase mails one address once a minute at most.
const RESEND_SECONDS = 60;
const SHORTEST_CODE = 6;

export function CodeStep({ email, onChangeEmail }) {
  const { t, i18n } = useTranslation();
  useAndroidBack(onChangeEmail);
  const [secondsLeft, restartCountdown] = useCountdown(RESEND_SECONDS);
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const checking = useMutation({ mutationFn: (code) => checkCode(email, code) });
  const resending = useMutation({
    mutationFn: () => sendCode(email, i18n.language),
    onMutate: checking.reset,
    onSuccess() {
      form.reset();
      restartCountdown();
      toast(t('account.code.resent'));
    },
  });
  const submit = form.handleSubmit(({ code }) => checking.isPending || checking.mutate(code));

  // A code's length varies, so only one that arrives whole, pasted or autofilled, is known to be complete.
  function sendIfWhole(typed) {
    const digits = typed.replace(/\D/g, '');
    if (digits.length - form.getValues('code').length >= SHORTEST_CODE) checking.mutate(digits);
    return digits;
  }

  const mustWait = secondsLeft > 0 && checking.error?.code !== 'code_wrong';
  return (
    <Screen title={t('account.code.title')} onLeave={onChangeEmail}>
      <Column centred gap="xs" style={styles.intro}>
        <Mark size={72} />
        <Text tone="secondary" centred style={styles.sentTo}>
          {t('account.code.sentTo')}
        </Text>
        <Text variant="readingStrong" centred>
          {email}
        </Text>
      </Column>
      <Column gap="m">
        <FormTextField
          control={form.control}
          name="code"
          label={t('account.code.label')}
          hint={t('account.code.hint')}
          tidy={sendIfWhole}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          inputStyle={styles.code}
          onSubmitEditing={submit}
        />
        <ErrorNotice error={checking.error ?? resending.error} />
        <Button label={t('account.signIn')} busy={checking.isPending} onPress={submit} />
        <Column>
          <Button
            kind="plain"
            label={mustWait ? t('account.code.resendIn', { seconds: secondsLeft }) : t('account.code.resend')}
            disabled={mustWait}
            busy={resending.isPending}
            onPress={() => resending.mutate()}
          />
          <Button kind="plain" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: space.l },
  sentTo: { marginTop: space.m },
  code: { minHeight: 60, fontFamily: font.strong, fontSize: 26, letterSpacing: 6, textAlign: 'center' },
});
