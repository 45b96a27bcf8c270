import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { getErrorMessage } from '@/services/getErrorMessage';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon="priority-high" tone="warning" title={title} message={getErrorMessage(error)}>
      <Button label="Try again" icon="refresh" onPress={onRetry} isLoading={isRetrying} />
    </EmptyState>
  );
}
