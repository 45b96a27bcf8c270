import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';

interface DiscardRequest {
  title: string;
  message: string;
  removeWork: () => Promise<void>;
}

/** Returns a function that confirms, then removes work that exists only on this device. */
export function useDiscardWork(): (request: DiscardRequest) => void {
  const { projects } = useUser();
  const { requestConfirmation } = useOverlays();

  const discard = useAction(async ({ removeWork, ...question }: DiscardRequest) => {
    const isConfirmed = await requestConfirmation({
      ...question,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await removeWork();
    // A project with `accessLost` is kept only for its unsent work.
    await projects.pruneProjects();
  });
  return discard.run;
}
