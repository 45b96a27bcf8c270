import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { TemplatePicker } from '@/components/field/TemplatePicker';
import { ProjectFormFields } from '@/components/project/ProjectFormFields';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ConnectionBanner } from '@/components/shared/ConnectionBanner';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useOverlays } from '@/contexts/OverlayContext';
import { useUser } from '@/contexts/UserSessionContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { generateId } from '@/services/crypto/primitives';
import { buildTemplateFields, type TemplateName } from '@/services/fields/templates';
import { PROJECT_SCHEMA } from '@/services/projects/projectForm';
import type { NewProject } from '@/services/projects/sendNewProject';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';

export function NewProjectScreen(): ReactNode {
  const { projects, adapters } = useUser();
  const { requestConfirmation } = useOverlays();
  const navigation = useAppNavigation();

  const buildTemplate = (name: TemplateName) => ({
    name,
    fields: buildTemplateFields(name, () => generateId(adapters.cipher)),
  });
  const [template, setTemplate] = useState(() => buildTemplate('insectTraps'));

  const form = useForm<NewProject>({
    initialValues: {
      name: '',
      description: '',
      defaultMarkerColor: DEFAULT_MARKER_COLOR,
      fields: template.fields,
    },
    schema: PROJECT_SCHEMA,
    onSubmit: async (values) => {
      const project = await projects.createProject(values);
      allowLeaving();
      // After the user has left, `replace` would remove the Projects screen.
      if (navigation.isFocused()) navigation.replace('Project', { projectId: project.id });
    },
  });
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  const changeTemplate = useAction(async (name: TemplateName) => {
    const canReplaceFields =
      isEqual(form.values.fields, template.fields) ||
      (await requestConfirmation({
        title: 'Replace your fields?',
        message: 'The fields you changed will be replaced by this starting point.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!canReplaceFields) return;

    const nextTemplate = buildTemplate(name);
    setTemplate(nextTemplate);
    form.setValue('fields', nextTemplate.fields);
  });

  return (
    <Screen
      title="New Project"
      leading="close"
      footer={
        <>
          {form.submitError && <Banner tone="danger" message={form.submitError} />}
          <Button
            variant="accent"
            icon="check"
            label="Create project"
            onPress={form.submit}
            isLoading={form.isSubmitting}
          />
        </>
      }
    >
      <ConnectionBanner message="Creating a project needs a connection." />
      <ProjectFormFields form={form} savedFields={[]}>
        <SectionTitle title="Start from" />
        <TemplatePicker value={template.name} onChange={changeTemplate.run} />
      </ProjectFormFields>
    </Screen>
  );
}
