import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/shared/Chip';
import type { IconName } from '@/components/shared/Icon';
import type { TemplateName } from '@/services/fields/templates';
import { SPACING } from '@/theme/metrics';

const TEMPLATES: { name: TemplateName; label: string; icon: IconName }[] = [
  { name: 'insectTraps', label: 'Insect traps', icon: 'pest-control' },
  { name: 'soil', label: 'Soil', icon: 'landscape' },
  { name: 'waterQuality', label: 'Water quality', icon: 'water-drop' },
  { name: 'vegetationPlots', label: 'Vegetation plots', icon: 'grass' },
  { name: 'blank', label: 'Blank', icon: 'crop-free' },
];

export function TemplatePicker({
  value,
  onChange,
}: {
  value: TemplateName;
  onChange: (name: TemplateName) => void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label="Start from" style={styles.grid}>
      {TEMPLATES.map(({ name, label, icon }) => (
        <Chip
          key={name}
          role="radio"
          aria-checked={name === value}
          isSelected={name === value}
          label={label}
          icon={icon}
          onPress={() => onChange(name)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { flexGrow: 1 },
});
