import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sendCode } from '../../lib/account/authRepository';
import { emailSchema } from '../../lib/account/schemas';
import { space } from '../../lib/theme/tokens';
import { BackButton } from '../ui/BackButton';
import { Button } from '../ui/Button';
import { Fade } from '../ui/Fade';
import { FormTextField } from '../ui/FormTextField';
import { useBottomEdge } from '../ui/frame';
import { Column, Row } from '../ui/Layout';
import { Mark } from '../ui/Mark';
import { ErrorNotice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** `interrupts` when the person was doing something else, and can go back to it. */
export function EmailStep({ email, interrupts, onSent, onLeave }) {
  const { t, i18n } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email } });
  const sending = useMutation({
    mutationFn: (address) => sendCode(address, i18n.language),
    onSuccess: (_, address) => onSent(address),
  });
  const submit = handleSubmit((values) => sending.isPending || sending.mutate(values.email));

  return (
    <Screen header={false} bleed scroll={false}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, { paddingBottom: useBottomEdge() }]}
      >
        <View style={styles.artwork}>
          <Image
            source={require('../../assets/brand/welcome.webp')}
            accessibilityLabel=""
            contentPosition="bottom"
            style={StyleSheet.absoluteFill}
          />
          <Fade height={56} />
        </View>
        <Column gap="m" style={styles.form}>
          <Column centred gap="xs" style={styles.brand}>
            <Row gap="m">
              <Mark size={56} />
              <Text variant="display" maxFontSizeMultiplier={1.2} style={styles.name}>
                Lampion
              </Text>
            </Row>
            <Text variant="reading" tone="secondary" centred>
              {t('account.welcome.tagline')}
            </Text>
          </Column>
          <FormTextField
            control={control}
            name="email"
            label={t('account.welcome.email')}
            placeholder={t('account.welcome.emailExample')}
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
          <ErrorNotice error={sending.error} />
          <Button label={t('account.welcome.send')} busy={sending.isPending} onPress={submit} />
          <Text variant="label" tone="secondary" centred>
            {t('account.welcome.smallPrint')}
          </Text>
          <Button
            kind="plain"
            label={t(interrupts ? 'common.notNow' : 'account.welcome.lookAround')}
            onPress={onLeave}
          />
        </Column>
      </ScrollView>
      {interrupts && (
        <BackButton closes kind="smoked" style={[styles.close, { top: top + space.m }]} onPress={onLeave} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, width: '100%', maxWidth: 480, alignSelf: 'center' },
  artwork: { flexGrow: 1, minHeight: 96 },
  form: { paddingHorizontal: space.page },
  brand: { marginBottom: space.m },
  name: { fontSize: 44, lineHeight: 56 },
  close: { position: 'absolute', left: space.page },
});
