import { useState, type ReactNode } from 'react';

import { RecoveryKeyCard } from '@/components/account/RecoveryKeyCard';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { CheckboxRow } from '@/components/shared/CheckboxRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Screen } from '@/components/shared/Screen';
import type { ScreenHeaderProps } from '@/components/shared/ScreenHeader';
import { useAction } from '@/hooks/useAction';

interface SaveRecoveryKeyScreenProps extends ScreenHeaderProps {
  recoveryKey: string;
  submitLabel: string;
  onSubmit: () => Promise<void>;
}

/** Shows a recovery key, and enables the next step once the user says that they have saved it. */
export function SaveRecoveryKeyScreen({
  recoveryKey,
  submitLabel,
  onSubmit,
  ...headerProps
}: SaveRecoveryKeyScreenProps): ReactNode {
  const [isSaved, setIsSaved] = useState(false);
  const submit = useAction(onSubmit);

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          <ListGroup>
            <CheckboxRow title="I have saved this key" isChecked={isSaved} onChange={setIsSaved} />
          </ListGroup>
          <Button
            label={submitLabel}
            onPress={submit.run}
            isLoading={submit.isRunning}
            isDisabled={!isSaved}
          />
        </>
      }
    >
      <ScreenIntro
        icon="vpn-key"
        title="Save your recovery key"
        message="It opens your projects on a new phone. Nobody else has it, so we cannot send it to you later."
      />
      <RecoveryKeyCard recoveryKey={recoveryKey} />
      <Banner
        tone="info"
        message="Keep it in a password manager, or on paper away from this phone. You can see it again in Settings."
      />
    </Screen>
  );
}
