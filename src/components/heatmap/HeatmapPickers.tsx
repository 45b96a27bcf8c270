import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRangeSheet } from '@/components/filter/DateRangeSheet';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { Touchable } from '@/components/shared/Touchable';
import { DENSITY_LABEL, type Heatmap } from '@/hooks/useHeatmap';
import { describeDateRange } from '@/services/filters/dateRange';
import type { HeatmapOptions } from '@/services/map/mapOptions';
import { MAX_CHROME_FONT_SCALE, SIZE, SPACING } from '@/theme/metrics';

export interface HeatmapPickersProps {
  heatmap: Heatmap;
  options: HeatmapOptions;
  onChange: (options: HeatmapOptions) => void;
}

/** The choice of field and of dates. */
export function HeatmapPickers({ heatmap, options, onChange }: HeatmapPickersProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'field' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const datesText = describeDateRange(options.dateRange);
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Heatmap field: ${heatmap.title}`}
        onPress={() => setOpenSheet('field')}
        style={[styles.picker, styles.fieldPicker]}
      >
        <AppText {...textProps} variant="bodyStrong">
          {heatmap.title}
        </AppText>
        <Icon name="arrow-drop-down" />
      </Touchable>
      <Touchable
        aria-label={`Heatmap dates: ${datesText}`}
        onPress={() => setOpenSheet('dates')}
        style={styles.picker}
      >
        <AppText {...textProps} variant="label" color="textMuted">
          {datesText}
        </AppText>
        <Icon name="arrow-drop-down" size={20} color="textMuted" />
      </Touchable>
      {openSheet === 'field' && (
        <OptionSheet<string | null>
          title="Heatmap of"
          options={[
            ...heatmap.numberFields.map(({ id, label, isArchived }) => ({
              value: id,
              label,
              description: isArchived ? 'Archived' : 'The mean at each spot',
            })),
            { value: null, label: DENSITY_LABEL, description: 'How many samples were taken' },
          ]}
          value={heatmap.field?.id ?? null}
          onChange={(fieldId) => onChange({ ...options, fieldId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dates' && (
        <DateRangeSheet
          value={options.dateRange}
          onChange={(dateRange) => onChange({ ...options, dateRange })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
  picker: {
    flexShrink: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fieldPicker: { flexShrink: 0, maxWidth: 140 },
});
