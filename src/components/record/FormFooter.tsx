import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FieldMessage } from '@/components/shared/FieldMessage';
import type { RecordForm } from '@/hooks/useRecordForm';
import { formatCount } from '@/utils/formatNumber';

interface FormFooterProps {
  form: Pick<RecordForm<unknown>, 'canSave' | 'isSubmitting' | 'submitError' | 'submit'>;
  invalidLabels: readonly string[];
  /** A second button, placed before Save. */
  children?: ReactNode;
}

/** The Save button, with the reason for a failed save, as its field may be scrolled out of view. */
export function FormFooter({ form, invalidLabels, children }: FormFooterProps): ReactNode {
  return (
    <>
      {form.submitError ? (
        <Banner tone="danger" message={form.submitError} />
      ) : (
        <FieldMessage error={summarizeErrors(invalidLabels)} />
      )}
      <ButtonRow>
        {children}
        <Button
          variant="accent"
          icon="check"
          label="Save"
          isDisabled={!form.canSave}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </ButtonRow>
    </>
  );
}

function summarizeErrors([firstLabel, ...otherLabels]: readonly string[]): string | undefined {
  if (!firstLabel) return undefined;
  if (otherLabels.length === 0) return `Not saved. Check ${firstLabel}.`;
  return `Not saved. Check ${firstLabel} and ${formatCount(otherLabels.length, 'other field')}.`;
}
