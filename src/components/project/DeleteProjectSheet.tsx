import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useProjectName } from '@/hooks/useProjectSummary';

export function DeleteProjectSheet({
  onClose,
  onDeleted,
}: {
  onClose: () => void;
  onDeleted: () => void;
}): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const { api } = useUser();
  const { showToast } = useOverlays();
  const [typedName, setTypedName] = useState('');

  const deletion = useAction(async () => {
    await api.deleteProject(project.id);
    onDeleted();
    showToast({ message: 'Project deleted' });
    await project.refreshAccess();
  });

  return (
    <Sheet
      title="Delete this project?"
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="delete-forever"
          label="Delete for everyone"
          isDisabled={typedName.trim() !== projectName}
          isLoading={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <Banner
        tone="warning"
        title="This cannot be undone."
        message="The whole team loses every asset, sample, shape and photo. Export anything you need first."
      />
      <AppText>To confirm, type “{projectName}”.</AppText>
      <TextField
        label="Type the project name"
        isLabelHidden
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
    </Sheet>
  );
}
