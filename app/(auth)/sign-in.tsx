import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { BrandHeader } from '@/components/auth/BrandHeader';
import { FooterLink } from '@/components/auth/FooterLink';
import { ServerAddressSheet } from '@/components/auth/ServerAddressSheet';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Column, Row } from '@/components/common/Stack';
import { FormError, SubmitButton } from '@/components/form/FormControls';
import { EmailField, PasswordField } from '@/components/form/TextField';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { useForm } from '@/hooks/useForm';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { spacing } from '@/lib/tokens';
import { email } from '@/lib/validation';
import { login } from '@/services/generated';
import { changeLanguage } from '@/services/language';
import { useConnectivityStore } from '@/stores/connectivity';
import { useSessionStore } from '@/stores/session';

const schema = z.object({ email, password: z.string().min(1) });
// Keeps the Sign in button visible above the keyboard while the password is typed.
const KEYBOARD_OFFSET = 120;

export default function SignInScreen() {
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowScreen();
  const ButtonGroup = isNarrow ? Column : Row;
  const startSession = useStartSession();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [isEditingServer, setIsEditingServer] = useState(serverUrl === '');
  const form = useForm({
    schema,
    initialValues: { email: '', password: '' },
    onSubmit: async (body) => startSession(await login({ body })),
  });
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.card }}
      contentContainerStyle={[styles.scroll, { paddingBottom: useBottomInset() + spacing.sm }]}
    >
      {isFocused && <StatusBar style="dark" />}
      <BrandHeader />
      <Column gap="lg" style={styles.form}>
        {hasExpired && <Notice tone="warning" title={t('errors.invalid_token')} />}
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            title={t('auth.offlineTitle')}
            message={t('auth.offlineMessage')}
            onPress={() => setIsEditingServer(true)}
          />
        )}
        <EmailField {...form.getField('email')} label={t('account.email')} autoComplete="username" />
        <Column gap="none">
          <PasswordField
            {...form.getField('password')}
            label={t('account.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <Row justify="flex-end" style={styles.forgot}>
            <Button
              compact
              variant="text"
              label={t('auth.forgotPassword')}
              onPress={() => router.push({ pathname: '/reset-password', params: { email: form.values.email } })}
            />
          </Row>
        </Column>
        <FormError form={form} />
        <Row>
          <SubmitButton form={form} submitLabel={t('auth.signIn')} />
        </Row>
        <ButtonGroup gap="sm">
          <Button
            flex={!isNarrow}
            variant="outline"
            label={t('auth.createCompany')}
            onPress={() => router.push('/create-company')}
          />
          <Button
            flex={!isNarrow}
            variant="outline"
            label={t('auth.joinByCode')}
            onPress={() => router.push('/join')}
          />
        </ButtonGroup>
      </Column>
      <Row gap="lg" justify="space-between" style={styles.footer}>
        <FooterLink
          icon="server-outline"
          label={t('auth.serverAddress')}
          text={serverUrl.replace('https://', '') || t('auth.setServerAddress')}
          onPress={() => setIsEditingServer(true)}
        />
        <FooterLink
          icon="translate"
          label={t('auth.otherLanguage')}
          text={t('auth.otherLanguage')}
          onPress={() => changeLanguage(i18n.language === 'zh' ? 'en' : 'zh')}
        />
      </Row>
      {isEditingServer && <ServerAddressSheet close={() => setIsEditingServer(false)} />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  form: { flexGrow: 1, paddingHorizontal: spacing.xl },
  forgot: { marginBottom: -spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
});
