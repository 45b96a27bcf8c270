import { resolveBaseLayer } from '@/services/map/resolveBaseLayer';
import type { Bounds } from '@/types/geo';
import { buildArea, buildViewport } from '@dev/testing/mapBuilders';

const EASTERN_EDGE: Bounds = [145.352, -36.44, 145.4, -36.4];
const STREET_AREA = buildArea({ baseLayer: 'street' });

function resolveTerrain(overrides: Partial<Parameters<typeof resolveBaseLayer>[1]>) {
  return resolveBaseLayer('terrain', {
    tokenStatus: 'accepted',
    isOnline: false,
    areas: [STREET_AREA],
    viewport: buildViewport(),
    ...overrides,
  });
}

it.each(['missing', 'rejected'] as const)('draws no base layer with a %s token', (tokenStatus) => {
  expect(resolveTerrain({ tokenStatus })).toBeNull();
});

it('keeps the chosen layer online', () => {
  expect(resolveTerrain({ isOnline: true })).toBe('terrain');
});

describe('offline', () => {
  it('falls back to the downloaded layer', () => {
    expect(resolveTerrain({ areas: [STREET_AREA] })).toBe('street');
  });

  it('keeps the chosen layer if it is downloaded too', () => {
    expect(resolveTerrain({ areas: [STREET_AREA, buildArea({ baseLayer: 'terrain' })] })).toBe(
      'terrain',
    );
  });

  it('keeps the chosen layer away from every area', () => {
    expect(resolveTerrain({ viewport: buildViewport({ center: [0, 0] }) })).toBe('terrain');
  });

  it('ignores an unfinished download', () => {
    expect(resolveTerrain({ areas: [buildArea({ state: 'queued' })] })).toBe('terrain');
  });

  it('falls back while only the edge of an area is in view', () => {
    expect(resolveTerrain({ areas: [buildArea({ bounds: EASTERN_EDGE })] })).toBe('street');
  });

  it('prefers the area under the centre to one at the edge', () => {
    const edgeArea = buildArea({ baseLayer: 'terrain', bounds: EASTERN_EDGE });

    expect(resolveTerrain({ areas: [edgeArea, STREET_AREA] })).toBe('street');
  });
});
