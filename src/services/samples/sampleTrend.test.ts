import { range } from 'es-toolkit';

import { findSampleTrend } from '@/services/samples/sampleTrend';
import { buildField, buildSample } from '@dev/testing/builders';

const count = buildField({ id: 'count' });

it('lists the 12 most recent values, oldest first', () => {
  const samples = range(20, 0, -1).map((value) => buildSample({ values: { count: value } }));

  expect(findSampleTrend(samples, [count])?.points.map(({ value }) => value)).toEqual(range(9, 21));
});

it('skips a blank value instead of plotting zero', () => {
  const samples = [buildSample(), buildSample({ values: { count: 4 } })];

  expect(findSampleTrend(samples, [count])).toMatchObject({
    latestValue: 4,
    points: [{ value: 4 }],
  });
});

it('returns null when no field has a number', () => {
  const notes = buildField({ id: 'notes', type: 'text' });

  expect(findSampleTrend([buildSample({ values: { notes: '12' } })], [notes, count])).toBeNull();
});
