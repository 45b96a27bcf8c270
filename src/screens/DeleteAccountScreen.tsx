import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ScreenIntro } from '@/components/account/ScreenIntro';
import { ProjectCard } from '@/components/project/ProjectCard';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useOverlays } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { countUnsentWork } from '@/services/auth/countUnsentWork';
import { formatCount } from '@/utils/formatNumber';

export function DeleteAccountScreen(): ReactNode {
  const { auth } = useServices();
  const user = useUser();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { requestConfirmation } = useOverlays();
  const { email } = useStore(user.account.profile.store);
  const { projects } = useStore(user.projects.state);
  const unsentCount = countUnsentWork(projects);
  const ownedProjects = projects.filter(
    ({ summary }) =>
      summary.value.status !== 'accessLost' && summary.value.membership.role === 'owner',
  );

  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `The account for ${email} and its keys are deleted for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await auth.deleteAccount(user);
  });

  function openProject(projectId: string): void {
    // Settings can be above an open project, and only one project may be open at a time.
    navigation.reset({
      routes: [{ name: 'Projects' }, { name: 'Project', params: { projectId } }],
    });
  }

  return (
    <Screen
      title="Delete account"
      subtitle={email}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          onPress={deletion.run}
          isLoading={deletion.isRunning}
          isDisabled={!isOnline || ownedProjects.length > 0}
        />
      }
    >
      <ConnectionBanner message="Deleting your account needs a connection." />
      <ScreenIntro
        icon="delete-outline"
        tone="danger"
        title="This cannot be undone"
        message="You leave every project, and their data is removed from this phone. What you have synced stays with your teams."
      />
      {unsentCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatCount(unsentCount, 'unsynced change')} on this phone will be lost.`}
        />
      )}
      {ownedProjects.length > 0 && (
        <>
          <SectionTitle title="First, hand over your projects" />
          <AppText variant="note" color="textMuted">
            Every project needs an Owner. Transfer each of these in Members, or delete it in Project
            Settings.
          </AppText>
          {ownedProjects.map((project) => (
            <ProjectCard
              key={project.id}
              project={project}
              onPress={() => openProject(project.id)}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
