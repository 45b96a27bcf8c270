import type { ReactNode } from 'react';

import { RecoveryKeyField } from '@/components/account/RecoveryKeyField';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';
import { useUser } from '@/contexts/UserSessionContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';
import { useRecoveryKeyForm } from '@/hooks/useRecoveryKeyForm';
import { useSignOut } from '@/hooks/useSignOut';
import { UserError } from '@/utils/errors';

export function UnlockScreen(): ReactNode {
  const { account } = useUser();
  const navigation = useAppNavigation();
  const { email } = useProfile();
  const signOut = useSignOut();

  const form = useRecoveryKeyForm(async (recoveryKey) => {
    const { isCurrentKey } = await account.addRecoveryKey(recoveryKey);
    if (!isCurrentKey)
      throw new UserError('That key is from before a reset. Enter your newest one.');
  });

  return (
    <Screen
      title="Quadrat"
      leading="logo"
      actions={[{ icon: 'logout', label: 'Sign out', onPress: signOut }]}
      footer={
        <Button
          icon="lock-open"
          label="Unlock"
          onPress={form.submit}
          isLoading={form.isSubmitting}
        />
      }
    >
      <ScreenIntro
        icon="lock"
        title="Unlock this phone"
        message={`Your projects are encrypted. To open them here, enter the recovery key for ${email}.`}
      />
      <RecoveryKeyField form={form} />
      <Banner
        tone="info"
        icon="smartphone"
        title="Still have your other phone?"
        message="Its Settings show your recovery key and the QR code."
      />
      <Button
        variant="link"
        label="I have lost my recovery key"
        onPress={() => navigation.navigate('LockedResetKey')}
      />
    </Screen>
  );
}
