import { parseCoordinate } from '@/services/import/parseCoordinate';

it.each([
  ['-36.42', -36.42],
  ['−36,42', -36.42],
  ['36.42° S', -36.42],
  ['-36.42 S', -36.42],
  ['n 36.42', 36.42],
  ['1e-7', 0.0000001],
  [`36°25'12"S`, -36.42],
  ['36º 25′ 12″ N', 36.42],
  [`36°25'12,0''S`, -36.42],
  ['S36°25.2', -36.42],
  ['-36 25 12', -36.42],
  ['36:25:12', 36.42],
  ['-0 30', -0.5],
])('reads the latitude %s', (text, expected) => {
  expect(parseCoordinate(text, 'lat').value).toBeCloseTo(expected, 10);
});

it('reads a western longitude as negative', () => {
  expect(parseCoordinate('128.5W', 'lng')).toEqual({ value: -128.5 });
});

it.each([
  [' ', 'Latitude is missing'],
  ['90.1', 'must be between −90 and 90'],
  ['3535287.252', 'looks like projected metres'],
  ['36.42 E', 'should be N or S'],
  ['-36.42 N', 'has both a minus sign and N'],
  [`36°60'S`, 'should look like'],
  ['36.5 25', 'should look like'],
  ['N36.42S', 'should look like'],
  ['-36.42, 145.35', 'should look like'],
])('rejects the latitude %j', (text, expected) => {
  expect(parseCoordinate(text, 'lat').error).toContain(expected);
});
