import { useCallback, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/shared/ErrorState';
import { Screen } from '@/components/shared/Screen';
import { OpenProjectContext, useOpenProject } from '@/contexts/OpenProjectContext';
import { useSyncScheduler, useUser } from '@/contexts/UserSessionContext';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useModulePreload } from '@/hooks/useModulePreload';
import { useProjectName } from '@/hooks/useProjectSummary';
import type { ProjectParamList, ScreenMap } from '@/navigation/paramLists';
import { ProjectTabs } from '@/navigation/ProjectTabs';
import { CAPTURE_SCREENS } from '@/navigation/routes/captureRoutes';
import { MAP_SCREENS } from '@/navigation/routes/mapRoutes';
import { MEASURE_SCREENS } from '@/navigation/routes/measureRoutes';
import { MEMBER_SCREENS } from '@/navigation/routes/memberRoutes';
import { RECORD_SCREENS } from '@/navigation/routes/recordRoutes';
import { TRANSFER_SCREENS } from '@/navigation/routes/transferRoutes';
import { applySampleGate } from '@/navigation/SampleGate';
import { renderScreens, Stack, STACK_OPTIONS } from '@/navigation/stack';
import { AccessEndedScreen } from '@/screens/AccessEndedScreen';
import { AwaitingApprovalScreen } from '@/screens/AwaitingApprovalScreen';
import { FirstSyncScreen } from '@/screens/FirstSyncScreen';
import { OpeningProjectScreen } from '@/screens/OpeningProjectScreen';
import { ProjectSettingsScreen } from '@/screens/ProjectSettingsScreen';
import { SyncScreen } from '@/screens/SyncScreen';
import type { ProjectStatus } from '@/types/projects';

/** The first screen of each set is the one that opens. */
const SCREENS_BY_STATE: Record<ProjectStatus | 'firstSync', ScreenMap<ProjectParamList>> = {
  ready: {
    Tabs: ProjectTabs,
    Sync: SyncScreen,
    ProjectSettings: ProjectSettingsScreen,
    ...RECORD_SCREENS,
    ...CAPTURE_SCREENS,
    ...MEASURE_SCREENS,
    ...MAP_SCREENS,
    ...MEMBER_SCREENS,
    ...TRANSFER_SCREENS,
  },
  firstSync: { FirstSync: FirstSyncScreen },
  awaitingApproval: {
    AwaitingApproval: AwaitingApprovalScreen,
    Sync: SyncScreen,
    ...MEMBER_SCREENS,
  },
  accessLost: { Sync: SyncScreen },
};

export function ProjectNavigator(): ReactNode {
  const { projectId } = useRouteParams<'Project'>();
  const project = useStore(useUser().projects.state, ({ projects }) =>
    projects.find(({ id }) => id === projectId),
  );
  if (!project) return <AccessEndedScreen />;

  return (
    <OpenProjectContext value={project}>
      <ProjectStack key={project.id} />
    </OpenProjectContext>
  );
}

function ProjectStack(): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const scheduler = useSyncScheduler();
  const status = useStore(project.summary.store, (summary) => summary.status);
  const hasInitialData = useStore(project.sync.progress, (progress) => progress.hasInitialData);
  const hasMapRecords = useStore(project.replica.loadStage, (stage) => stage !== 'none');
  const loading = useAsyncResult(useCallback(() => project.replica.loadRecords(), [project]));

  useEffect(() => scheduler.watchProject(project), [scheduler, project]);
  useModulePreload(loading.status === 'success');

  if (loading.status === 'error') {
    return (
      <Screen title={projectName}>
        <ErrorState
          title="Could not open this project"
          error={loading.error}
          onRetry={loading.retry}
        />
      </Screen>
    );
  }
  if (!hasMapRecords) return <OpeningProjectScreen />;

  const state = status === 'ready' && !hasInitialData ? 'firstSync' : status;
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={applySampleGate}>
      <Stack.Group navigationKey={state}>{renderScreens(SCREENS_BY_STATE[state])}</Stack.Group>
    </Stack.Navigator>
  );
}
