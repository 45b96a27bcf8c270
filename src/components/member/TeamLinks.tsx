import type { ReactNode } from 'react';

import { LeaveProjectRow } from '@/components/member/LeaveProjectRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermission, useProjectSummary } from '@/hooks/useProjectSummary';

export function TeamLinks(): ReactNode {
  const navigation = useAppNavigation();
  const { membership } = useProjectSummary();
  const canManage = usePermission('manageMembers');

  return (
    <ListGroup>
      <ListRow
        icon="rule"
        title="What each role can do"
        onPress={() => navigation.navigate('Roles')}
      />
      {canManage && (
        <ListRow
          icon="history"
          title="Access log"
          onPress={() => navigation.navigate('AccessLog')}
        />
      )}
      {membership.role !== 'owner' && <LeaveProjectRow />}
    </ListGroup>
  );
}
