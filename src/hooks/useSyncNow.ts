import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAction } from '@/hooks/useAction';

/** Refreshes the user's access, then pushes and pulls. A toast reports the outcome. */
export function useSyncNow(): { run: () => void; isRunning: boolean } {
  const { refreshAccess, sync } = useOpenProject();
  const { showToast } = useOverlays();

  return useAction(async () => {
    await refreshAccess();
    await sync.syncNow();

    const { error } = sync.progress.getState();
    if (error) throw error;
    showToast({ message: 'Sync finished' });
  });
}
