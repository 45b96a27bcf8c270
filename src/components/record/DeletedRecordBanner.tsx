import type { ReactNode } from 'react';

import { Banner } from '@/components/shared/Banner';
import { useMemberName } from '@/hooks/useMemberName';
import type { Asset, Sample } from '@/types/records';

interface DeletedRecordBannerProps {
  record: Asset | Sample | undefined;
  /** What saving the open form will do. */
  message: string;
}

/** Shown on a form when a teammate deletes the record that it depends on. */
export function DeletedRecordBanner({ record, message }: DeletedRecordBannerProps): ReactNode {
  const getMemberName = useMemberName();
  if (!record?.deleted) return null;

  return (
    <Banner
      tone="warning"
      icon="delete-outline"
      title={`${getMemberName(record.updatedBy)} deleted this ${record.collection}.`}
      message={message}
    />
  );
}
