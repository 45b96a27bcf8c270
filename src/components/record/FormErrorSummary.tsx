import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { formatCount } from '@/utils/formatNumber';

interface FormErrorSummaryProps {
  invalidLabels: readonly string[];
  submitError: string | null;
}

/** Sits above the pinned Save button, because the invalid field may be scrolled out of view. */
export function FormErrorSummary({ invalidLabels, submitError }: FormErrorSummaryProps): ReactNode {
  if (submitError) return <Banner tone="danger" message={submitError} />;

  const [firstLabel, ...otherLabels] = invalidLabels;
  if (!firstLabel) return null;

  const others =
    otherLabels.length > 0 ? ` and ${formatCount(otherLabels.length, 'other field')}` : '';
  return <FieldMessage error={`Not saved. Check ${firstLabel}${others}.`} />;
}
