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
import { useProjectSummary } from '@/hooks/useProjectSummary';
import { matchesConfirmation } from '@/services/validation/matchesConfirmation';
import { formatCount } from '@/utils/formatNumber';

/** Typed in place of the name, which a device without the keyring cannot decrypt. */
const FALLBACK_CONFIRMATION = 'delete';

interface DeleteProjectSheetProps {
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteProjectSheet({ onClose, onDeleted }: DeleteProjectSheetProps): ReactNode {
  const project = useOpenProject();
  const { name, assetCount } = useProjectSummary();
  const { api, projects } = useUser();
  const { showToast } = useOverlays();
  const [typedText, setTypedText] = useState('');
  const expectedText = name ?? FALLBACK_CONFIRMATION;

  const deletion = useAction(async () => {
    await api.deleteProject(project.id);
    onDeleted();
    showToast({ message: 'Project deleted' });
    await projects.refreshIfOnline();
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
          isDisabled={!matchesConfirmation(typedText, expectedText)}
          isLoading={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <Banner
        tone="warning"
        title="This cannot be undone."
        message={
          name === null
            ? `This phone cannot read the project’s name, so check its Members first. The whole team loses ${formatCount(assetCount, 'asset')} and every sample, shape and photo.`
            : 'The whole team loses every asset, sample, shape and photo. Export what you need first; exports hold no photos.'
        }
      />
      <AppText>To confirm, type “{expectedText}”.</AppText>
      <TextField
        label={name === null ? `Type ${FALLBACK_CONFIRMATION}` : 'Type the project name'}
        isLabelHidden
        value={typedText}
        onChangeText={setTypedText}
        autoCorrect={false}
      />
    </Sheet>
  );
}
