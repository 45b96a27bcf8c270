import { round } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/Sheet';
import { TextField } from '@/components/shared/TextField';
import { LENGTH_UNITS } from '@/constants/units';
import { useForm } from '@/hooks/useForm';
import { buildRadiusSchema } from '@/services/shapes/radius';
import type { UnitSystem } from '@/types/geo';

interface RadiusSheetProps {
  radiusM: number;
  units: UnitSystem;
  onChange: (radiusM: number) => void;
  onClose: () => void;
}

export function RadiusSheet({ radiusM, units, onChange, onClose }: RadiusSheetProps): ReactNode {
  const unit = LENGTH_UNITS[units].small;
  const form = useForm({
    initialValues: { radius: String(round(radiusM / unit.size, 2)) },
    schema: buildRadiusSchema(units),
    onSubmit: async ({ radius }) => {
      onClose();
      onChange(radius);
    },
  });

  return (
    <Sheet
      title="Circle radius"
      onClose={onClose}
      footer={<Button label="Set radius" onPress={form.submit} />}
    >
      <TextField
        label={`Radius (${unit.label})`}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.getTextProps('radius')}
      />
    </Sheet>
  );
}
