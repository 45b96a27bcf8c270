import { matchesConfirmation } from '@/services/validation/matchesConfirmation';

it.each([
  ['PH survey ', 'pH survey'],
  ['Maya’s traps', "Maya's traps"],
  ['Soil 2026-27', 'Soil 2026–27'],
])('accepts %j for %j', (typedText, expectedText) => {
  expect(matchesConfirmation(typedText, expectedText)).toBe(true);
});

it.each(['', 'Block', 'Block 2'])('rejects %j for "Block 1"', (typedText) => {
  expect(matchesConfirmation(typedText, 'Block 1')).toBe(false);
});
