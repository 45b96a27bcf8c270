import { BLANK_FIELD, type FieldInput } from '@/services/fields/fieldList';
import type { SampleFieldContent } from '@/types/records';

const NOTES_FIELD = { label: 'Notes', type: 'text' } as const;
const PH_FIELD = { label: 'pH', min: 0, max: 14 };
const PERCENTAGE = { unit: '%', min: 0, max: 100 };

const TEMPLATE_FIELDS = {
  insectTraps: [
    // Optional, so that a missing trap is not recorded as a count of 0.
    { label: 'Count', min: 0, isInteger: true },
    { label: 'Trap condition', type: 'choice', options: ['Good', 'Damaged', 'Missing'] },
    { label: 'Lure replaced', type: 'boolean' },
    NOTES_FIELD,
  ],
  soil: [
    { label: 'Core depth', unit: 'cm', min: 0, required: true },
    PH_FIELD,
    { label: 'Moisture', ...PERCENTAGE },
    { label: 'Texture', type: 'choice', options: ['Sand', 'Silt', 'Loam', 'Clay'] },
    NOTES_FIELD,
  ],
  waterQuality: [
    { label: 'Water temperature', unit: '°C', required: true },
    PH_FIELD,
    { label: 'Dissolved oxygen', unit: 'mg/L', min: 0 },
    { label: 'Conductivity', unit: 'µS/cm', min: 0 },
    { label: 'Turbidity', unit: 'NTU', min: 0 },
    NOTES_FIELD,
  ],
  vegetationPlots: [
    { label: 'Cover', ...PERCENTAGE, required: true },
    { label: 'Species count', min: 0, isInteger: true },
    { label: 'Height', unit: 'cm', min: 0 },
    { label: 'Dominant species', type: 'text' },
    { label: 'Weeds present', type: 'boolean' },
  ],
  blank: [],
} satisfies Record<string, Partial<SampleFieldContent>[]>;

export type TemplateName = keyof typeof TEMPLATE_FIELDS;

export function buildTemplateFields(name: TemplateName, generateId: () => string): FieldInput[] {
  return TEMPLATE_FIELDS[name].map((field, sortIndex) => ({
    ...BLANK_FIELD,
    ...field,
    sortIndex,
    id: generateId(),
  }));
}
