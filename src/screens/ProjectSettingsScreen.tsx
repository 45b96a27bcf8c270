import { useState, type ReactNode } from 'react';

import { DeleteProjectSheet } from '@/components/project/DeleteProjectSheet';
import { ProjectFormFields } from '@/components/project/ProjectFormFields';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useOpenProject } from '@/contexts/OpenProjectContext';
import { useOverlays } from '@/contexts/OverlayContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { usePermission, useProjectName } from '@/hooks/useProjectSummary';
import {
  buildProjectChanges,
  PROJECT_SCHEMA,
  readProjectValues,
} from '@/services/projects/projectForm';
import { runInBackground } from '@/utils/errors';

export function ProjectSettingsScreen(): ReactNode {
  const project = useOpenProject();
  const projectName = useProjectName();
  const navigation = useAppNavigation();
  const { showToast } = useOverlays();
  const canManage = usePermission('manageProject');
  const canDelete = usePermission('deleteProject');
  const [initialValues] = useState(() => readProjectValues(project.records));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const form = useForm({
    initialValues,
    schema: PROJECT_SCHEMA,
    onSubmit: async (values) => {
      await project.saveRecords(
        buildProjectChanges({ projectId: project.id, initialValues, values }, project.records),
      );
      // Headers read the name from the summary, which otherwise changes only after a sync.
      runInBackground(project.updateSummary());
      allowLeaving();
      navigation.goBack();
      showToast({ message: 'Project settings saved' });
    },
  });
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  function handleDeleted(): void {
    allowLeaving();
    navigation.popTo('Projects');
  }

  return (
    <Screen
      title="Project Settings"
      subtitle={projectName}
      footer={
        canManage && (
          <>
            {form.submitError && <Banner tone="danger" message={form.submitError} />}
            <Button label="Save changes" onPress={form.submit} isLoading={form.isSubmitting} />
          </>
        )
      }
    >
      {canManage ? (
        <ProjectFormFields form={form} savedFields={initialValues.fields} />
      ) : (
        <EmptyState
          icon="lock"
          title="For Owners and Admins"
          message="Your role does not allow changing this project’s settings."
        >
          <Button label="Back to the project" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {canDelete && (
        <Button
          variant="danger"
          icon="delete-outline"
          label="Delete project"
          onPress={() => setIsDeleteOpen(true)}
        />
      )}
      {isDeleteOpen && (
        <DeleteProjectSheet onClose={() => setIsDeleteOpen(false)} onDeleted={handleDeleted} />
      )}
    </Screen>
  );
}
