import { isInsideFrame } from '@/services/scanner/scanFrame';

// The frame spans x 72–328 and y 172–428.
const viewSize = { width: 400, height: 600 };

it.each([
  [{ x: 200, y: 300 }, true],
  [{ x: 75, y: 175 }, true],
  [{ x: 70, y: 300 }, false],
  [{ x: 200, y: 430 }, false],
])('reports a code centred at %j as %s', (center, expected) => {
  expect(isInsideFrame({ text: 'T-014', corners: [center], viewSize })).toBe(expected);
});

it('accepts a centred barcode that is wider than the frame', () => {
  const corners = [
    { x: 10, y: 280 },
    { x: 390, y: 320 },
  ];

  expect(isInsideFrame({ text: 'T-014', corners, viewSize })).toBe(true);
});

it('accepts a code whose decoder reports no position', () => {
  expect(isInsideFrame({ text: 'T-014', corners: [], viewSize })).toBe(true);
});
