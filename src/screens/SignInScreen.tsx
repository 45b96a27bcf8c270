import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeForm } from '@/components/auth/CodeForm';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { SignInHero } from '@/components/auth/SignInHero';
import { AppText } from '@/components/shared/AppText';
import { FormScrollView } from '@/components/shared/FormScrollView';
import { Icon } from '@/components/shared/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { RADIUS, SPACING } from '@/theme/metrics';

export function SignInScreen(): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const { revokedEmail } = useServices().auth.state.getState();
  const [{ email, isCodeSent }, setStep] = useState({
    email: revokedEmail ?? '',
    isCodeSent: false,
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {/* Keeps the light panel from scrolling under the light status bar. */}
      <View style={{ height: insets.top, backgroundColor: colors.header }} />
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <SignInHero onOpenSettings={() => navigation.navigate('Settings')} />
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <CredentialsForm
              initialEmail={email}
              onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
            />
          )}
          <View style={styles.assurance}>
            <Icon name="lock" size={16} color="textMuted" />
            <AppText variant="caption" color="textMuted">
              Project data is encrypted end to end
            </AppText>
          </View>
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  assurance: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 'auto',
  },
});
