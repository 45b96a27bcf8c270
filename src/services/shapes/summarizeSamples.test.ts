import { summarizeSamples } from '@/services/shapes/summarizeSamples';
import { buildField, buildSample } from '@dev/testing/builders';

const field = buildField();

it('returns null for no samples', () => {
  expect(summarizeSamples([], [field])).toBeNull();
});

it('counts each sampled asset once', () => {
  const samples = ['a', 'a', 'b'].map((assetId) => buildSample({ assetId }));

  expect(summarizeSamples(samples, [])).toMatchObject({ sampleCount: 3, sampledAssetCount: 2 });
});

it('excludes blank values from the mean', () => {
  const samples = [
    ...[0, 3, 9].map((count) => buildSample({ values: { [field.id]: count } })),
    buildSample(),
  ];

  expect(summarizeSamples(samples, [field])?.fieldSummaries).toEqual([
    { field, total: 12, mean: 4, maximum: 9 },
  ]);
});

it('omits a field that has no values', () => {
  expect(summarizeSamples([buildSample()], [field])?.fieldSummaries).toEqual([]);
});
