import { decodeJson, encodeJson, exceedsJsonBytes } from '@/utils/bytes';

it.each(['Tomás', '🪰', '\ud83e'])('round-trips the text %j', (text) => {
  expect(decodeJson(encodeJson({ text }))).toEqual({ text });
});

it.each([
  ['abc', false],
  ['€€€', true],
])('counts the UTF-8 bytes of %j against a limit of 10', (text, expected) => {
  expect(exceedsJsonBytes(text, 10)).toBe(expected);
});
