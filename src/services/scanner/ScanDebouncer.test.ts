import { ScanDebouncer } from '@/services/scanner/ScanDebouncer';

let debouncer: ScanDebouncer;

beforeEach(() => {
  debouncer = new ScanDebouncer();
  debouncer.registerDetection('T-014', 0);
});

it('accepts a different tag immediately', () => {
  expect(debouncer.registerDetection('T-015', 10)).toBe(true);
});

it('ignores a tag for as long as it stays in view', () => {
  debouncer.registerDetection('T-014', 1_500);

  expect(debouncer.registerDetection('T-014', 3_000)).toBe(false);
});

it('accepts a tag again after 2 s out of view', () => {
  expect(debouncer.registerDetection('T-014', 2_000)).toBe(true);
});

it('ignores a tag that alternates with another', () => {
  debouncer.registerDetection('T-015', 100);

  expect(debouncer.registerDetection('T-014', 200)).toBe(false);
});

it('ignores a tag that is still in view when the camera restarts', () => {
  debouncer.restartInterval(60_000);

  expect(debouncer.registerDetection('T-014', 60_500)).toBe(false);
});
