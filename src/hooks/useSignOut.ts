import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { countUnsentWork } from '@/services/auth/countUnsentWork';
import { formatCount } from '@/utils/formatNumber';

/** Returns a handler that confirms, with a note on unsynced work, and then signs out. */
export function useSignOut(): () => void {
  const { auth } = useServices();
  const user = useUser();
  const { requestConfirmation } = useOverlays();

  return useAction(async () => {
    const unsentCount = countUnsentWork(user.projects.listProjects());
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'change has', 'changes have')} not synced. Your work stays safe on this phone, but your team will not get it until you sign in here again.`
          : 'You will need a connection to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) await auth.signOut(user);
  }).run;
}
