import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { EmailField } from '@/components/account/EmailField';
import { AccessFields } from '@/components/member/AccessFields';
import { ManagersOnlyScreen } from '@/components/member/ManagersOnlyScreen';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';
import { DEFAULT_ACCESS } from '@/services/members/accessRequest';
import { sendInvite } from '@/services/members/memberChanges';
import { INVITE_SCHEMA } from '@/services/validation/accountSchemas';

const TITLE = 'Invite member';

export function InviteMemberScreen(): ReactNode {
  return usePermission('manageMembers') ? <InviteForm /> : <ManagersOnlyScreen title={TITLE} />;
}

function InviteForm(): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();
  const [access, setAccess] = useState(DEFAULT_ACCESS);
  const form = useForm({
    initialValues: { email: '' },
    schema: INVITE_SCHEMA,
    onSubmit: handleSubmit,
  });
  const { allowLeaving } = useDiscardGuard(form.isDirty || !isEqual(access, DEFAULT_ACCESS));

  async function handleSubmit({ email }: { email: string }): Promise<void> {
    await sendInvite(project, email, access);
    showToast({ message: `Invite sent to ${email}` });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={projectName}
      leading="close"
      footer={
        <>
          <FieldMessage error={form.submitError ?? undefined} />
          <Button
            icon="send"
            label="Send invite"
            onPress={form.submit}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <ConnectionBanner message="Sending an invite needs a connection." />
      <EmailField
        {...form.getTextProps('email')}
        hint="Once they join, you approve them to share the project’s key."
        placeholder="name@example.org"
        autoComplete="off"
      />
      <AccessFields access={access} onChange={setAccess} />
    </Screen>
  );
}
