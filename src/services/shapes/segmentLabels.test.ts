import type { Drawing } from '@/services/shapes/drawing';
import { layOutSegmentLabels, type Frame } from '@/services/shapes/segmentLabels';
import { listVisibleSegments } from '@/services/shapes/segments';
import {
  buildCircleDrawing,
  buildDrawing,
  buildHectare,
  buildPosition,
  METER_VIEWPORT,
} from '@dev/testing/geometry';

function listLabels(drawing: Drawing, coveredFrames: Frame[] = []) {
  const segments = listVisibleSegments(drawing, METER_VIEWPORT);
  return layOutSegmentLabels(segments, { size: METER_VIEWPORT, coveredFrames }, 'metric');
}

function buildEastwardLine(...offsetsM: number[]): Drawing {
  return buildDrawing({ tool: 'line', vertices: offsetsM.map((eastM) => buildPosition(eastM, 0)) });
}

it.each([
  [
    'every edge of a polygon',
    buildDrawing({ vertices: buildHectare() }),
    Array(4).fill('100.00 m'),
  ],
  ['the radius of a circle', buildCircleDrawing(120), ['120.00 m']],
  ['no segment that is short on the screen', buildEastwardLine(0, 20, 150), ['130.00 m']],
  ['no segment that is off the screen', buildEastwardLine(0, 150, 900), ['150.00 m']],
  ['only the first of two overlapping segments', buildEastwardLine(0, 150, 10), ['150.00 m']],
])('labels %s', (_name, drawing, expectedTexts) => {
  expect(listLabels(drawing).map(({ text }) => text)).toEqual(expectedTexts);
});

it.each([
  ['counter-clockwise', buildHectare()],
  ['clockwise', buildHectare().reverse()],
])('puts labels outside a %s polygon', (_name, vertices) => {
  const southEdgeY = 200;

  const labelTops = listLabels(buildDrawing({ vertices })).map(({ frame }) => frame.top);

  expect(Math.max(...labelTops)).toBeGreaterThan(southEdgeY);
});

it('moves a label below its segment when a control covers the space above', () => {
  const topHalf = { left: 0, top: 0, width: 400, height: 200 };

  const [label] = listLabels(buildEastwardLine(0, 150), [topHalf]);

  expect(label?.frame.top).toBeGreaterThan(200);
});
