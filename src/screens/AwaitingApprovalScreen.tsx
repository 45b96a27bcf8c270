import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { EarlierKeyRow } from '@/components/account/EarlierKeyRow';
import { OwnKeyFingerprint } from '@/components/account/KeyFingerprint';
import { ScreenIntro } from '@/components/account/ScreenIntro';
import { ApproverList } from '@/components/member/ApproverList';
import { DeleteProjectSheet } from '@/components/project/DeleteProjectSheet';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useProfile } from '@/hooks/useProfile';
import { usePermission, useProjectName, useProjectSummary } from '@/hooks/useProjectSummary';
import { ROLE_LABELS } from '@/services/access/permissions';
import { countUnsentWork } from '@/services/auth/countUnsentWork';
import { formatCount } from '@/utils/formatNumber';

export function AwaitingApprovalScreen(): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const navigation = useAppNavigation();
  const { membership } = useProjectSummary();
  const canDelete = usePermission('deleteProject');
  const hasEarlierKey = useProfile().keys.length > 1;
  const unsentCount = useStore(project.outbox.store, () => countUnsentWork([project]));
  const refresh = useAction(() => Promise.all([project.refreshAccess(), project.refreshMembers()]));
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Screen title={projectName} subtitle={ROLE_LABELS[membership.role]} refresh={refresh}>
      <ConnectionBanner message="Connect to see whether you have been approved." />
      <ScreenIntro
        icon="hourglass-top"
        tone="warning"
        title="Waiting for approval"
        message="The project opens here as soon as an Owner or Admin shares its key with you."
      />
      <Card>
        <OwnKeyFingerprint />
        <AppText variant="note" color="textMuted">
          Read this to the person who approves you. They should see the same number.
        </AppText>
      </Card>
      <ApproverList />
      <ListGroup>
        <ListRow icon="people" title="Members" onPress={() => navigation.navigate('Members')} />
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-off"
            tone="warning"
            title="Unsynced work"
            subtitle={`${formatCount(unsentCount, 'change')}, safe on this phone`}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
        {hasEarlierKey && <EarlierKeyRow />}
        {canDelete && (
          <ListRow
            icon="delete-outline"
            tone="danger"
            title="Delete project"
            onPress={() => setIsDeleting(true)}
          />
        )}
      </ListGroup>
      {isDeleting && (
        <DeleteProjectSheet
          onClose={() => setIsDeleting(false)}
          onDeleted={() => navigation.popTo('Projects')}
        />
      )}
    </Screen>
  );
}
