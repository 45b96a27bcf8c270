import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { InviteCard } from '@/components/project/InviteCard';
import { ProjectCard } from '@/components/project/ProjectCard';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { EmptyState } from '@/components/shared/EmptyState';
import { ErrorState } from '@/components/shared/ErrorState';
import { ListSkeleton } from '@/components/shared/ListSkeleton';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useSyncScheduler, useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/getErrorMessage';
import { runInBackground } from '@/utils/errors';

/** No socket is open on this screen, and an access change must show within 5 s. */
const REFRESH_INTERVAL_MS = 4_000;

export function ProjectsScreen(): ReactNode {
  const user = useUser();
  const scheduler = useSyncScheduler();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { projects, invites, isLoaded, error } = useStore(user.projects.state);
  const { email } = useStore(user.account.profile.store);
  const refresh = useAction(user.projects.refreshProjects);
  const isEmpty = projects.length === 0 && invites.length === 0;

  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(
        () => runInBackground(scheduler.refreshAll()),
        REFRESH_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }, [scheduler]),
  );

  function handleNewProject(): void {
    if (user.account.isSetUp()) navigation.navigate('NewProject');
    else navigation.navigate('AccountSetup', {});
  }

  const newProjectButton = (
    <Button variant="accent" icon="add" label="New Project" onPress={handleNewProject} />
  );

  return (
    <Screen
      title="Projects"
      leading="logo"
      actions={[
        { icon: 'settings', label: 'Settings', onPress: () => navigation.navigate('Settings') },
      ]}
      refresh={refresh}
      floatingButton={!isEmpty && newProjectButton}
    >
      {isLoaded && <ConnectionBanner message="Projects on this phone still work." />}
      {isOnline && isLoaded && error && (
        <Banner tone="warning" icon="cloud-off" message={getErrorMessage(error)} />
      )}
      {!isLoaded && <FirstLoadState />}

      {isLoaded && isEmpty && (
        <EmptyState
          title="Create your first project"
          message="A project holds your team’s traps, plots or sites, and every sample taken at them."
        >
          {newProjectButton}
          <AppText variant="caption" color="textMuted" isCentered>
            Joining a team? Invitations to {email} appear here.
          </AppText>
        </EmptyState>
      )}

      {invites.length > 0 && (
        <>
          <SectionTitle title="Invitations" />
          {invites.map((invite) => (
            <InviteCard key={invite.id} invite={invite} />
          ))}
          {projects.length > 0 && <SectionTitle title="Your projects" />}
        </>
      )}
      {projects.map((project) => (
        <ProjectCard
          key={project.id}
          project={project}
          onPress={() => navigation.navigate('Project', { projectId: project.id })}
        />
      ))}
    </Screen>
  );
}

function FirstLoadState(): ReactNode {
  const { projects } = useUser();
  const error = useStore(projects.state, (state) => state.error);
  const retry = useAction(() => projects.refreshIfOnline());
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message="Connect once to load your projects. After that they work with no signal."
      />
    );
  }
  if (!error) return <ListSkeleton />;

  return (
    <ErrorState
      title="Could not load your projects"
      error={error}
      onRetry={retry.run}
      isRetrying={retry.isRunning}
    />
  );
}
