import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BaseLayerPicker } from '@/components/map/BaseLayerPicker';
import { FieldLabel } from '@/components/shared/FieldLabel';
import { ListGroup } from '@/components/shared/ListGroup';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { Sheet } from '@/components/shared/Sheet';
import { SwitchRow } from '@/components/shared/SwitchRow';
import type { MapOptions } from '@/services/map/mapOptions';
import { ROUND_FILTER_LABELS, type RoundFilter } from '@/services/map/roundProgress';

const ROUND_FILTER_OPTIONS = Object.entries(ROUND_FILTER_LABELS).map(([value, label]) => ({
  value: value as RoundFilter,
  label,
}));

interface LayersSheetProps {
  options: MapOptions;
  onChange: (changes: Partial<MapOptions>) => void;
  onClose: () => void;
}

export function LayersSheet({ options, onChange, onClose }: LayersSheetProps): ReactNode {
  return (
    <Sheet title="Map layers" onClose={onClose}>
      <BaseLayerPicker />
      <ListGroup>
        <SwitchRow
          icon="label"
          title="Asset codes"
          isOn={options.hasCodes}
          onChange={(hasCodes) => onChange({ hasCodes })}
        />
        <SwitchRow
          icon="pentagon"
          title="Shapes"
          isOn={options.hasShapes}
          onChange={(hasShapes) => onChange({ hasShapes })}
        />
      </ListGroup>
      <View>
        <FieldLabel label="Show assets" />
        <SegmentedControl
          label="Show assets"
          options={ROUND_FILTER_OPTIONS}
          value={options.roundFilter}
          onChange={(roundFilter) => onChange({ roundFilter })}
        />
      </View>
    </Sheet>
  );
}
