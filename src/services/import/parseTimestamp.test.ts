import { parseTimestamp } from '@/services/import/parseTimestamp';

// Jest runs in Australia/Melbourne: +10:00 in May and +11:00 in January.
it.each([
  ['2024-05-14T08:55:43Z', '2024-05-14T08:55:43Z'],
  ['2024-05-14T08:55:43.25-03:30', '2024-05-14T08:55:43.250-03:30'],
  ['2024-05-14 08:55:43 +0200', '2024-05-14T08:55:43+02:00'],
  ['2024-05-14 08:55 UTC', '2024-05-14T08:55:00Z'],
  ['20240514T085543Z', '2024-05-14T08:55:43Z'],
  ['2024-05-14', '2024-05-14T00:00:00+10:00'],
  ['2024/1/14 8:55', '2024-01-14T08:55:00+11:00'],
  ['14/5/2024 0:00:00', '2024-05-14T00:00:00+10:00'],
  ['14.05.24', '2024-05-14T00:00:00+10:00'],
  ['14-May-99', '1999-05-14T00:00:00+10:00'],
  ['Tuesday, 14th May 2024', '2024-05-14T00:00:00+10:00'],
  ['May 14, 2024 at 2:05 PM', '2024-05-14T14:05:00+10:00'],
  ['14 August 2024, 12:05 am', '2024-08-14T00:05:00+10:00'],
])('reads %s', (text, expected) => {
  expect(parseTimestamp(text, 'dayFirst')?.timestampMs).toBe(Date.parse(expected));
});

it('reads the month first when that is the order', () => {
  expect(parseTimestamp('01/02/2024 0:00Z', 'monthFirst')?.timestampMs).toBe(Date.UTC(2024, 0, 2));
});

it('keeps the written offset', () => {
  expect(parseTimestamp('2024-05-14T08:55-03:30', 'dayFirst')).toMatchObject({
    utcOffsetMinutes: -210,
    isLocalTime: false,
  });
});

it.each([
  '2023-02-29',
  '2024-13-01',
  '2024-05-14 25:00',
  '2024-05-14 08:55 CST',
  '24-05-14',
  '0024-05-14',
  '14 Smarch 2024',
  '2024-05',
  '45426',
])('rejects %s', (text) => {
  expect(parseTimestamp(text, 'dayFirst')).toBeNull();
});
