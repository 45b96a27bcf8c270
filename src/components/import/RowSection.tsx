import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Badge } from '@/components/shared/Badge';
import { ListCell } from '@/components/shared/ListCell';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { Sheet } from '@/components/shared/Sheet';
import { describeRow } from '@/services/import/describeRow';
import type { ImportProject } from '@/services/import/importProject';
import type { InvalidRow, ValidRow } from '@/services/import/previewImport';
import { formatNumber } from '@/utils/formatNumber';

const INLINE_ROW_COUNT = 5;

interface RowSectionProps {
  title: string;
  rows: readonly (ValidRow | InvalidRow)[];
  project: ImportProject;
}

/** The first rows of a list, with all of them in a sheet. */
export function RowSection({ title, rows, project }: RowSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) return null;

  const seeAllAction = {
    label: `See all ${formatNumber(rows.length)}`,
    onPress: () => setIsSheetOpen(true),
  };

  function renderRow(row: ValidRow | InvalidRow, key?: number): ReactElement {
    const tone = 'reasons' in row ? 'danger' : 'neutral';
    return (
      <ListRow
        key={key}
        {...describeRow(row, project)}
        leading={<Badge tone={tone} label={`Row ${row.lineNumber}`} />}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={title}
        action={rows.length > INLINE_ROW_COUNT ? seeAllAction : undefined}
      />
      <ListGroup>{rows.slice(0, INLINE_ROW_COUNT).map(renderRow)}</ListGroup>
      {isSheetOpen && (
        <Sheet title={title} isScrollable={false} onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={rows}
            keyExtractor={({ lineNumber }) => String(lineNumber)}
            renderItem={({ item, index }) => (
              <ListCell index={index} count={rows.length}>
                {renderRow(item)}
              </ListCell>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
