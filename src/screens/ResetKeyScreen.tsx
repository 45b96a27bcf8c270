import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { SaveRecoveryKeyScreen } from '@/components/account/SaveRecoveryKeyScreen';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AccountKey } from '@/services/crypto/accountKey';

const TITLE = 'Reset your key';

export function ResetKeyScreen(): ReactNode {
  const { account, projects } = useUser();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();
  const isLocked = useStore(account.currentKey, (key) => key === null);
  const [newKey, setNewKey] = useState<AccountKey | null>(null);
  const prepare = useAction(async () => setNewKey(await account.prepareNewKey()));

  async function handleReset(savedKey: AccountKey): Promise<void> {
    await account.resetKey(savedKey);
    await projects.refreshIfOnline();
    showToast({ message: 'Your key was reset' });
    // Unlocking replaces the whole stack, so only an unlocked device navigates.
    if (!isLocked) navigation.popTo('Projects');
  }

  if (newKey) {
    return (
      <SaveRecoveryKeyScreen
        title={TITLE}
        subtitle="Step 2 of 2"
        onBack={() => setNewKey(null)}
        recoveryKey={newKey.recoveryKey}
        submitLabel="Reset my key"
        onSubmit={() => handleReset(newKey)}
      />
    );
  }

  return (
    <Screen
      title={TITLE}
      subtitle="Step 1 of 2"
      footer={
        <Button
          label="Continue"
          onPress={prepare.run}
          isLoading={prepare.isRunning}
          isDisabled={!isOnline}
        />
      }
    >
      <ConnectionBanner message="Resetting your key needs a connection." />
      <ScreenIntro
        icon="lock-reset"
        tone="warning"
        title="Start with a new key"
        message="You keep your account and stay in your projects. No data is deleted."
      />
      <ListGroup>
        <ListRow
          icon="vpn-key"
          title="You get a new recovery key"
          subtitle="You save it in the next step"
        />
        <ListRow
          icon="phonelink-erase"
          title="Your other phones are signed out"
          subtitle="They need the new recovery key"
        />
        <ListRow
          icon="how-to-reg"
          title="You need approval again"
          subtitle={
            isLocked
              ? 'From an Owner or Admin of each project'
              : 'In projects where you are an Editor or Viewer'
          }
        />
      </ListGroup>
      {isLocked && (
        <Banner
          tone="warning"
          title="Working alone?"
          message="A project with no other members stays locked unless you find your old recovery key."
        />
      )}
    </Screen>
  );
}
