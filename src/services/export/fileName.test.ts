import { buildFileName } from '@/services/export/fileName';

afterEach(() => jest.useRealTimers());

it.each([
  ['Alder Valley', 'alder-valley_samples_20270109.csv'],
  ['Plots 1/2: "North"', 'plots-1-2-north_samples_20270109.csv'],
  ['Forêt 調査', 'forêt-調査_samples_20270109.csv'],
  ['???', 'project_samples_20270109.csv'],
])('names the export of the project %j', (projectName, expected) => {
  jest.useFakeTimers({ now: new Date(2027, 0, 9) });

  expect(buildFileName(projectName, 'samples', 'csv')).toBe(expected);
});
