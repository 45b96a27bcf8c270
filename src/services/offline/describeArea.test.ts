import { formatStorageSize, suggestAreaName } from '@/services/offline/describeArea';
import { buildArea } from '@dev/testing/mapBuilders';

it.each([
  [420_000, '0.4 MB'],
  [24_400_000, '24 MB'],
  [999_900_000, '1 GB'],
  [1_976_000_000, '1.98 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatStorageSize(sizeBytes)).toBe(expected);
});

it('suggests a name that no area has', () => {
  expect(suggestAreaName([buildArea({ name: 'Area 2' })])).toBe('Area 3');
});
