import type { ReactNode } from 'react';

import { AccessPreview } from '@/components/member/AccessPreview';
import { AssetScopeRow } from '@/components/member/AssetScopeRow';
import { EndDateRow } from '@/components/member/EndDateRow';
import { ScopeRow } from '@/components/member/ScopeRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { RadioRow } from '@/components/shared/RadioRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { isManagerRole, ROLE_LABELS } from '@/services/access/permissions';
import type { AccessRequest } from '@/services/members/accessRequest';
import type { Member, Role } from '@/types/api';

const ROLE_OPTIONS: readonly { role: Role; description: string }[] = [
  { role: 'admin', description: 'Also manages members and sample fields' },
  { role: 'editor', description: 'Adds and edits assets, samples and shapes' },
  { role: 'viewer', description: 'Reads and exports, changes nothing' },
];

const OWN_LIMIT = { value: 'own', label: 'Their own' } as const;

interface AccessFieldsProps {
  access: AccessRequest;
  onChange: (access: AccessRequest) => void;
  /** Undefined for a new invite. */
  member?: Member;
}

/** The role and data access controls that an invite and an existing member share. */
export function AccessFields({ access, onChange, member }: AccessFieldsProps): ReactNode {
  const updateAccess = (changes: Partial<AccessRequest>) => onChange({ ...access, ...changes });

  return (
    <>
      <SectionTitle title="Role" />
      <ListGroup role="radiogroup" aria-label="Role">
        {ROLE_OPTIONS.map(({ role, description }) => (
          <RadioRow
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={description}
            isSelected={access.role === role}
            onPress={() => updateAccess({ role })}
          />
        ))}
      </ListGroup>

      <SectionTitle title="Data access" />
      {isManagerRole(access.role) ? (
        <ListGroup>
          <ListRow
            title="All data, with no end date"
            subtitle="Only Editors and Viewers can be limited"
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <AssetScopeRow access={access} onChange={updateAccess} />
          <ScopeRow
            title="Sees samples"
            limit={OWN_LIMIT}
            value={access.sampleScope}
            onChange={(sampleScope) => updateAccess({ sampleScope })}
          />
          {access.role === 'editor' && (
            <ScopeRow
              title="Can change"
              limit={OWN_LIMIT}
              value={access.editScope}
              onChange={(editScope) => updateAccess({ editScope })}
            />
          )}
          <EndDateRow
            expiresAt={access.expiresAt}
            onChange={(expiresAt) => updateAccess({ expiresAt })}
          />
        </ListGroup>
      )}
      <AccessPreview access={access} member={member} />
    </>
  );
}
