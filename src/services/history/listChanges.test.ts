import { listChanges } from '@/services/history/listChanges';
import { buildAsset, buildField, buildSample, buildShape } from '@dev/testing/builders';

const CONTEXT = {
  fields: [
    buildField({ id: 'count', label: 'Count', unit: 'flies' }),
    buildField({ id: 'notes', label: 'Notes', type: 'text' }),
  ],
  units: 'metric',
} as const;

it('lists the changed and the cleared values of a sample', () => {
  const previous = buildSample({ values: { count: 70, notes: 'Wet' } });

  expect(listChanges(previous, { ...previous, values: { count: 7 } }, CONTEXT)).toEqual([
    { label: 'Count', before: '70 flies', after: '7 flies' },
    { label: 'Notes', before: 'Wet', after: '' },
  ]);
});

it('lists the values that are not blank for a first version', () => {
  expect(listChanges(undefined, buildSample({ values: { count: 0 } }), CONTEXT)).toEqual([
    { label: 'Count', before: '', after: '0 flies' },
  ]);
});

it('names the colours of a recoloured asset', () => {
  expect(listChanges(buildAsset(), buildAsset({ color: '#D7362B' }), CONTEXT)).toEqual([
    { label: 'Colour', before: 'Project default', after: 'Red' },
  ]);
});

it('reports a moved vertex although the vertex count is the same', () => {
  const buildLine = (endLat: number) =>
    buildShape({
      kind: 'line',
      radiusM: null,
      coords: [
        [0, 0],
        [0, endLat],
      ],
    });

  expect(listChanges(buildLine(1), buildLine(2), CONTEXT)).toEqual([
    { label: 'Outline', before: '', after: 'Moved' },
  ]);
});
