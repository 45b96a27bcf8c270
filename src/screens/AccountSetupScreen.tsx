import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { SaveRecoveryKeyScreen } from '@/components/account/SaveRecoveryKeyScreen';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { Screen } from '@/components/shared/Screen';
import { useUser } from '@/contexts/UserSessionContext';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';

const TITLE = 'Set up your account';

export function AccountSetupScreen(): ReactNode {
  const { invite } = useRouteParams<'AccountSetup'>();
  const { account, projects } = useUser();
  const navigation = useAppNavigation();
  const key = useStore(account.currentKey);
  const [isNameSaved, setIsNameSaved] = useState(false);

  async function finishSetup(): Promise<void> {
    await account.isRecoveryKeySaved.setValue(true);
    if (!invite) return navigation.replace('NewProject');

    await projects.acceptInvite(invite);
    if (navigation.isFocused()) navigation.replace('Project', { projectId: invite.projectId });
  }

  if (isNameSaved && key) {
    return (
      <SaveRecoveryKeyScreen
        title={TITLE}
        subtitle="Step 2 of 2"
        onBack={() => setIsNameSaved(false)}
        recoveryKey={key.recoveryKey}
        submitLabel={invite ? 'Join project' : 'Continue'}
        onSubmit={finishSetup}
      />
    );
  }

  return (
    <Screen title={TITLE} subtitle="Step 1 of 2">
      <ConnectionBanner message="Setting up needs a connection." />
      <ScreenIntro
        icon="badge"
        title="What is your name?"
        message="Your team sees it in the member list and beside the samples you take."
      />
      <DisplayNameForm submitLabel="Continue" onSaved={() => setIsNameSaved(true)} />
    </Screen>
  );
}
