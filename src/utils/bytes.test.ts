import { decodeJson, encodeJson } from '@/utils/bytes';

it.each(['Tomás', '🪰', '\ud83e'])('round-trips the text %j', (text) => {
  expect(decodeJson(encodeJson({ text }))).toEqual({ text });
});
