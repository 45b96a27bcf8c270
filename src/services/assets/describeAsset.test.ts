import {
  describeAsset,
  describeAssetOffset,
  describeAssetPosition,
} from '@/services/assets/describeAsset';
import { buildAsset } from '@dev/testing/builders';

const asset = buildAsset({ lat: 0, lng: 0 });

it.each([
  [{ name: 'Weir north', code: 'T-014' }, 'Weir north · T-014'],
  [{ name: 'Weir north', code: null }, 'Weir north'],
  [{ name: 'GV-01', code: 'GV-01' }, 'GV-01'],
])('describes the asset %j as "%s"', (properties, expected) => {
  expect(describeAsset(properties)).toBe(expected);
});

it.each([
  [3, '0.000000, 0.000000 · ± 3 m'],
  [-1, '0.000000, 0.000000'],
])('describes a position with accuracy %d as "%s"', (accuracyM, expected) => {
  expect(describeAssetPosition({ ...asset, accuracyM }, 'metric')).toBe(expected);
});

it.each([
  [{ lat: -0.00002, accuracyM: 3 }, 'You’re here'],
  [{ lat: -0.00005, accuracyM: 3 }, '6 m N'],
  [{ lat: -0.0005, accuracyM: 65 }, '56 m N'],
])('describes the offset from the fix %j as "%s"', (fix, expected) => {
  expect(describeAssetOffset({ ...fix, lng: 0 }, asset, 'metric')).toBe(expected);
});
