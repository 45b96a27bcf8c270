import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { MarkerDot } from '@/components/shared/MarkerDot';
import { Sheet } from '@/components/shared/Sheet';
import { useRecords } from '@/hooks/useRecords';
import { describeAsset } from '@/services/assets/describeAsset';
import type { Asset, Shape } from '@/types/records';
import { formatCount } from '@/utils/formatNumber';

/** An import can put hundreds of assets on one coordinate, so a longer list is virtualised. */
const MAX_PLAIN_ROW_COUNT = 12;

interface RecordChoiceSheetProps {
  choices: readonly (Asset | Shape)[];
  onChoose: (record: Asset | Shape) => void;
  onClose: () => void;
}

/** Lists the overlapping assets or shapes under a tap. */
export function RecordChoiceSheet({
  choices,
  onChoose,
  onClose,
}: RecordChoiceSheetProps): ReactNode {
  const defaultColor = useRecords((records) => records.getDefaultMarkerColor());
  const title = `${formatCount(choices.length, choices[0]?.collection ?? 'asset')} here`;
  const isShortList = choices.length <= MAX_PLAIN_ROW_COUNT;

  function renderRow(record: Asset | Shape): ReactElement {
    const assetProps = record.collection === 'asset' && {
      title: describeAsset(record),
      leading: <MarkerDot color={record.color ?? defaultColor} size={14} />,
    };
    return (
      <ListRow
        key={record.id}
        icon="pentagon"
        title={record.name}
        {...assetProps}
        onPress={() => onChoose(record)}
      />
    );
  }

  return (
    <Sheet title={title} isScrollable={isShortList} onClose={onClose}>
      {isShortList ? (
        <ListGroup>{choices.map(renderRow)}</ListGroup>
      ) : (
        <FlashList data={choices} renderItem={({ item }) => renderRow(item)} />
      )}
    </Sheet>
  );
}
