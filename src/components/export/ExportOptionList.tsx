import type { ReactNode } from 'react';

import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { SwitchRow } from '@/components/shared/SwitchRow';
import type { ExportOptions } from '@/services/export/exportFile';

const FORMATS = [
  { format: 'csv', title: 'CSV', subtitle: 'For spreadsheets, R and Python' },
  { format: 'geojson', title: 'GeoJSON', subtitle: 'For QGIS and other mapping tools' },
] as const;

interface ExportOptionListProps {
  options: ExportOptions;
  onChange: (options: ExportOptions) => void;
}

export function ExportOptionList({ options, onChange }: ExportOptionListProps): ReactNode {
  return (
    <>
      <SectionTitle title="Format" />
      <ListGroup role="radiogroup" aria-label="Format">
        {FORMATS.map(({ format, ...rowProps }) => (
          <RadioRow
            key={format}
            {...rowProps}
            isSelected={options.format === format}
            onPress={() => onChange({ ...options, format })}
          />
        ))}
      </ListGroup>

      <SectionTitle title="Options" />
      <ListGroup>
        <SwitchRow
          title="Extra columns"
          subtitle="Collected by, accuracy and photo count"
          isOn={options.hasExtraColumns}
          onChange={(hasExtraColumns) => onChange({ ...options, hasExtraColumns })}
        />
        {options.format === 'csv' && (
          <SwitchRow
            title="For Excel"
            subtitle="Keeps accents and symbols readable"
            isOn={options.hasBom}
            onChange={(hasBom) => onChange({ ...options, hasBom })}
          />
        )}
      </ListGroup>
    </>
  );
}
