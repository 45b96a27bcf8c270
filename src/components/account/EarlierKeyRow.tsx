import type { ReactNode } from 'react';

import { RecoveryKeyField } from '@/components/account/RecoveryKeyField';
import { SheetRow } from '@/components/account/SheetRow';
import { Button } from '@/components/shared/Button';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useRecoveryKeyForm } from '@/hooks/useRecoveryKeyForm';
import { UserError } from '@/utils/errors';

export function EarlierKeyRow(): ReactNode {
  return (
    <SheetRow
      icon="restore"
      title="Use an earlier recovery key"
      subtitle="If you find the one from before a reset"
      renderContent={(closeSheet) => <EarlierKeyForm onAdded={closeSheet} />}
    />
  );
}

function EarlierKeyForm({ onAdded }: { onAdded: () => void }): ReactNode {
  const { account, projects } = useUser();
  const { showToast } = useOverlays();

  const form = useRecoveryKeyForm(async (recoveryKey) => {
    const { isCurrentKey } = await account.addRecoveryKey(recoveryKey);
    if (isCurrentKey)
      throw new UserError('That is your current key. Enter the one from before the reset.');

    await projects.refreshProjects();
    const isAnyWaiting = projects
      .listProjects()
      .some(({ summary }) => summary.value.status === 'awaitingApproval');
    showToast({
      message: isAnyWaiting
        ? 'Key added. Projects that it cannot open still need approval.'
        : 'Key added. Your projects are open.',
    });
    onAdded();
  });

  return (
    <>
      <RecoveryKeyField form={form} />
      <Button label="Add key" onPress={form.submit} isLoading={form.isSubmitting} />
    </>
  );
}
