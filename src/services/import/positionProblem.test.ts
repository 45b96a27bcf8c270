import { detectPositionProblem } from '@/services/import/positionProblem';
import { buildAsset } from '@dev/testing/builders';
import { readDraft } from '@dev/testing/importFiles';

const ASSETS = [buildAsset({ lat: 51, lng: 4 })];

it.each([
  ['3535287.2,681200.7', 'projected'],
  ['145.35,-36.42', 'swapped'],
  ['4.2,51.1', 'swapped'],
  ['51.1,4.2', null],
  ['-36.42,145.35', null],
  ['145.35,-36.42\n51.1,4.2\n51.2,4.3', null],
])('diagnoses the positions %j as %s', async (rows, expected) => {
  const { table, mapping } = await readDraft('assets', `lat,lng\n${rows}`);

  expect(detectPositionProblem(table, mapping, ASSETS)).toBe(expected);
});
