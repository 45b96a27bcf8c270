import { buildRadiusSchema } from '@/services/shapes/radius';

it.each([
  ['100', 'metric', 100],
  [' 2,5 ', 'metric', 2.5],
  ['100', 'imperial', 30.48],
] as const)('converts "%s" in %s units to %d m', (radius, units, expectedM) => {
  expect(buildRadiusSchema(units).validate({ radius })).toEqual({ value: { radius: expectedM } });
});

it.each([
  ['', 'The radius should be a number, like 12 or 1.5'],
  ['ten', 'The radius should be a number, like 12 or 1.5'],
  ['Infinity', 'The radius should be a number, like 12 or 1.5'],
  ['0', 'The radius must be more than 0'],
  ['-5', 'The radius must be more than 0'],
  ['0.001', 'The radius is too small to measure'],
  ['500001', 'The radius can be up to 500 km'],
])('rejects "%s"', (radius, expectedMessage) => {
  expect(buildRadiusSchema('metric').validate({ radius }).error?.message).toBe(expectedMessage);
});
