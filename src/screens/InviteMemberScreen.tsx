import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ConnectionBanner } from '@/components/account/ConnectionBanner';
import { AccessFields } from '@/components/member/AccessFields';
import { ManagersOnlyScreen } from '@/components/member/ManagersOnlyScreen';
import { Button } from '@/components/shared/Button';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { Screen } from '@/components/shared/Screen';
import { TextField } from '@/components/shared/TextField';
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
    navigation.goBack();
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
      <TextField
        {...form.getTextProps('email')}
        label="Email"
        hint="Once they join, you approve them to share the project’s key."
        icon="mail-outline"
        placeholder="name@example.org"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AccessFields access={access} onChange={setAccess} />
    </Screen>
  );
}
