import {
  getHeatmapScale,
  groupSamplesBySite,
  mergeOverlappingSites,
  resolveHeatmapField,
} from '@/services/map/heatmap';
import { buildAsset, buildField, buildSample } from '@dev/testing/builders';
import { buildPosition, METER_VIEWPORT } from '@dev/testing/geometry';

const trap = buildAsset();
const buildTrapSample = (count: number) => buildSample({ assetId: trap.id, values: { count } });

/** One site per value, at longitudes 0, 1, 2 and so on. */
function buildSites(counts: number[]) {
  const samples = counts.map((count, lng) => buildSample({ lng, lat: 0, values: { count } }));
  return groupSamplesBySite(samples, [], 'count');
}

describe('groupSamplesBySite', () => {
  it('weights repeated samples of an asset by their mean', () => {
    const sites = groupSamplesBySite([2, 4, 12].map(buildTrapSample), [trap], 'count');

    expect(sites).toMatchObject([{ value: 6, sampleCount: 3 }]);
  });

  it('gives equal decimal values exactly that mean', () => {
    const sites = groupSamplesBySite([0.1, 0.1, 0.1].map(buildTrapSample), [trap], 'count');

    expect(sites).toMatchObject([{ value: 0.1 }]);
  });

  it('does not count a blank value as zero', () => {
    const samples = [buildTrapSample(8), buildSample({ assetId: trap.id, values: {} })];

    expect(groupSamplesBySite(samples, [trap], 'count')).toMatchObject([{ value: 8 }]);
  });

  it('weights by the number of samples when there is no field', () => {
    const sites = groupSamplesBySite([50, 70].map(buildTrapSample), [trap], null);

    expect(sites).toMatchObject([{ value: 2 }]);
  });

  it('draws a sample taken 1 km from its asset at its own position', () => {
    const sample = { ...buildTrapSample(1), lng: 145.3507, lat: -36.43 };

    const sites = groupSamplesBySite([sample], [trap], 'count');

    expect(sites).toMatchObject([{ position: [145.3507, -36.43] }]);
  });
});

describe('mergeOverlappingSites', () => {
  const { zoom } = METER_VIEWPORT;
  const lowSite = { position: buildPosition(-4, -4), sampleCount: 3, value: 2 };
  const highSite = { position: buildPosition(4, 4), sampleCount: 1, value: 10 };

  it('gives overlapping sites the mean of all their samples', () => {
    expect(mergeOverlappingSites([lowSite, highSite], zoom, 'count')).toMatchObject([
      { value: 4, sampleCount: 4 },
    ]);
  });

  it('draws overlapping sites at the position of the highest', () => {
    expect(mergeOverlappingSites([lowSite, highSite], zoom, 'count')).toMatchObject([
      { position: highSite.position },
    ]);
  });

  it('adds up the sample counts when there is no field', () => {
    expect(mergeOverlappingSites([lowSite, lowSite], zoom, null)).toMatchObject([{ value: 6 }]);
  });

  it('separates the sites at a closer zoom', () => {
    expect(mergeOverlappingSites([lowSite, highSite], zoom + 1, 'count')).toEqual([
      highSite,
      lowSite,
    ]);
  });
});

describe('getHeatmapScale', () => {
  it.each([
    { values: [3, 31, 7], minValue: 3, maxValue: 31 },
    { values: [-12, -2, 4], minValue: -12, maxValue: 4 },
    { values: [5, 5], minValue: 0, maxValue: 5 },
    { values: [-5, -5], minValue: -5, maxValue: 0 },
    { values: [0, 0], minValue: 0, maxValue: 1 },
    { values: [], minValue: 0, maxValue: 1 },
  ])('scales $values from $minValue to $maxValue', ({ values, ...expected }) => {
    expect(getHeatmapScale(buildSites(values), null)).toMatchObject(expected);
  });

  it('ignores samples outside the visible bounds', () => {
    const scale = getHeatmapScale(buildSites([2, 9, 400]), [-0.5, -1, 1.5, 1]);

    expect(scale).toEqual({ minValue: 2, maxValue: 9, sampleCount: 2 });
  });
});

describe('resolveHeatmapField', () => {
  it('uses the first number field when the chosen one was removed', () => {
    const field = buildField();

    expect(resolveHeatmapField([field], 'removed-id')).toBe(field);
  });

  it('defaults to an active field before an archived one', () => {
    const field = buildField();

    expect(resolveHeatmapField([buildField({ isArchived: true }), field], undefined)).toBe(field);
  });

  it('uses density when the project has no number field', () => {
    expect(resolveHeatmapField([], undefined)).toBeNull();
  });
});
