import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { ButtonRow } from '@/components/shared/ButtonRow';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { formatCount } from '@/utils/formatNumber';

interface FormFooterProps {
  submitError: string | null;
  invalidLabels: readonly string[];
  /** The buttons. */
  children: ReactNode;
}

/** Pins the reason for a failed save above the buttons, as its field may be scrolled out of view. */
export function FormFooter({ submitError, invalidLabels, children }: FormFooterProps): ReactNode {
  return (
    <>
      {submitError ? (
        <Banner tone="danger" message={submitError} />
      ) : (
        <FieldMessage error={summarizeErrors(invalidLabels)} />
      )}
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}

function summarizeErrors([firstLabel, ...otherLabels]: readonly string[]): string | undefined {
  if (!firstLabel) return undefined;
  if (otherLabels.length === 0) return `Not saved. Check ${firstLabel}.`;
  return `Not saved. Check ${firstLabel} and ${formatCount(otherLabels.length, 'other field')}.`;
}
