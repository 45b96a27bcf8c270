import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ApprovalBanner } from '@/components/member/ApprovalBanner';
import { OfflineAreasRow } from '@/components/offline/OfflineAreasRow';
import { EndDateBanner } from '@/components/project/EndDateBanner';
import { LimitedViewBanner } from '@/components/project/LimitedViewBanner';
import { ProjectStatsCard } from '@/components/project/ProjectStatsCard';
import { ProjectTabScreen } from '@/components/project/ProjectTabScreen';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission } from '@/hooks/useProjectSummary';
import { useRecords } from '@/hooks/useRecords';
import { describeTeam } from '@/services/projects/describeProject';
import { formatNumber } from '@/utils/formatNumber';

/** The Project tab. */
export function OverviewScreen(): ReactNode {
  const navigation = useAppNavigation();
  const memberList = useStore(useOpenProject().members.store);
  const shapeCount = useRecords((records) => records.getShapes().length);
  const canManage = usePermission('manageProject');
  const canCreate = usePermission('create');

  return (
    <ProjectTabScreen>
      <ApprovalBanner />
      <LimitedViewBanner />
      <EndDateBanner />
      <ProjectStatsCard />
      <ListGroup>
        <ListRow
          icon="group"
          title="Members"
          subtitle={memberList ? describeTeam(memberList.members) : undefined}
          onPress={() => navigation.navigate('Members')}
        />
        {canManage && (
          <ListRow
            icon="tune"
            title="Project Settings"
            aria-label="Project Settings"
            subtitle="Sample fields, marker colour"
            onPress={() => navigation.navigate('ProjectSettings')}
          />
        )}
        <ListRow
          icon="pentagon"
          title="Shapes"
          subtitle={shapeCount > 0 ? `${formatNumber(shapeCount)} saved` : 'None saved yet'}
          onPress={() => navigation.navigate('Shapes')}
        />
      </ListGroup>
      <ListGroup>
        {canCreate && (
          <ListRow
            icon="upload-file"
            title="Import"
            onPress={() => navigation.navigate('Import')}
          />
        )}
        <ListRow icon="ios-share" title="Export" onPress={() => navigation.navigate('Export')} />
        <ListRow icon="print" title="Tag labels" onPress={() => navigation.navigate('TagLabels')} />
        <OfflineAreasRow />
        {canCreate && (
          <ListRow
            icon="restore-from-trash"
            title="Recently deleted"
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="settings"
          tone="neutral"
          title="Settings"
          subtitle="Theme, units, account"
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </ProjectTabScreen>
  );
}
