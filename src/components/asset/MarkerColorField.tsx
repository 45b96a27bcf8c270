import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '@/components/shared/FieldLabel';
import { MarkerColorPicker } from '@/components/shared/MarkerColorPicker';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { SPACING } from '@/theme/metrics';

const SOURCE_OPTIONS = [
  { value: false, label: 'Project default' },
  { value: true, label: 'Own colour' },
];

interface MarkerColorFieldProps {
  /** Null follows the project's default. */
  color: string | null;
  defaultColor: string;
  onChange: (color: string | null) => void;
}

export function MarkerColorField({
  color,
  defaultColor,
  onChange,
}: MarkerColorFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <View>
        <FieldLabel label="Marker colour" />
        <SegmentedControl
          label="Marker colour"
          options={SOURCE_OPTIONS}
          value={color !== null}
          onChange={(hasOwnColor) => onChange(hasOwnColor ? (color ?? defaultColor) : null)}
        />
      </View>
      {color !== null && <MarkerColorPicker label="Colours" value={color} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
});
