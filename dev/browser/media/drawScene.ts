/** Draws the orchard scenes that the fake camera shows and photographs. */
import { randomLcg } from 'd3-random';

export const SCENE_SIZE = { width: 900, height: 1200 };

const FULL_TURN = 2 * Math.PI;
const LEAF_PATH = 'M0 0C40-62 150-66 240 0C150 58 40 58 0 0Z';
const LEAF_VEINS_PATH =
  'M0 0H228M50 0l42-32M50 0l42 30M105 0l40-30M105 0l40 27M158 0l28-19M158 0l28 17';

type SceneSubject = 'foliage' | 'trap' | 'fruit';

type Canvas = CanvasRenderingContext2D;
type GetRandom = () => number;

/** Returns a JPEG data URI. Equal arguments give an equal image. */
export function drawScene(subject: SceneSubject, seed: number): string {
  const element = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  const canvas = element.getContext('2d', { willReadFrequently: true });
  if (!canvas) throw new Error('The 2d canvas context is unavailable');

  const getRandom = randomLcg(seed);
  drawBackground(canvas, getRandom);
  drawBranch(canvas, getRandom, 1190);
  if (subject === 'trap') drawTrap(canvas, getRandom);
  if (subject === 'fruit') {
    drawFruit(canvas, 620, 480, 150);
    drawFruit(canvas, 370, 640, 205);
  }
  drawBranch(canvas, getRandom, 130);
  return element.toDataURL('image/jpeg', 0.8);
}

function drawBackground(canvas: Canvas, getRandom: GetRandom): void {
  const { width, height } = SCENE_SIZE;
  canvas.fillStyle = createGradient(canvas, 280, 320, 1000, ['#6B8F47', '#34532B', '#162618']);
  canvas.fillRect(0, 0, width, height);

  for (let index = 0; index < 46; index++) {
    const [x, y, radius] = [getRandom() * width, getRandom() * height, 50 + getRandom() * 130];
    const color = index % 3 === 0 ? '#DDEFA0' : '#12301A';
    canvas.fillStyle = createGradient(canvas, x, y, radius, [
      `${color}38`,
      `${color}2A`,
      `${color}00`,
    ]);
    fillEllipse(canvas, x, y, radius, radius);
  }
}

function drawBranch(canvas: Canvas, getRandom: GetRandom, y: number): void {
  strokePath(canvas, `M-20 ${y + 30}Q450 ${y - 30} 920 ${y}`, '#4A3726', 30);

  for (let x = 0; x < SCENE_SIZE.width; x += 55) {
    drawTransformed(canvas, { x, y, angle: getRandom() * FULL_TURN }, () => {
      const hue = 95 + getRandom() * 30;
      canvas.fillStyle = createGradient(canvas, 170, -30, 200, [
        `hsl(${hue} 45% 42%)`,
        `hsl(${hue} 50% 17%)`,
      ]);
      canvas.fill(new Path2D(LEAF_PATH));
      strokePath(canvas, LEAF_VEINS_PATH, '#D9EDB044', 2);
    });
  }
}

function drawTrap(canvas: Canvas, getRandom: GetRandom): void {
  strokePath(canvas, 'M450 120V370', '#C9CDC4', 5);

  drawTransformed(canvas, { x: 450, y: 340, angle: (getRandom() - 0.5) * 0.16 }, () => {
    canvas.fillStyle = createGradient(canvas, -140, 80, 700, ['#FFE75C', '#E0B012']);
    canvas.beginPath();
    canvas.roundRect(-225, 0, 450, 600, 18);
    canvas.fill();
    for (let x = -150; x < 225; x += 75) strokePath(canvas, `M${x} 75V600`, '#6B540044', 2);
    for (let y = 75; y < 600; y += 75) strokePath(canvas, `M-225 ${y}H225`, '#6B540044', 2);
    canvas.fillStyle = '#34532B';
    fillEllipse(canvas, 0, 32, 11, 11);

    for (let index = 0; index < 11; index++) {
      const position = { x: (getRandom() - 0.5) * 380, y: 105 + getRandom() * 460 };
      drawTransformed(canvas, { ...position, angle: getRandom() * FULL_TURN }, () =>
        drawFly(canvas),
      );
    }
  });
}

function drawFly(canvas: Canvas): void {
  strokePath(canvas, 'M-12-12L12 12M12-12L-12 12M0-15V15', '#3A2410', 1.5);
  canvas.fillStyle = '#FFFFFF99';
  canvas.fill(new Path2D('M4 0Q-8-26-24-18Q-20-4 4 0Q-8 26-24 18Q-20 4 4 0Z'));
  canvas.fillStyle = '#4A2A10';
  fillEllipse(canvas, -2, 0, 13, 6);
  fillEllipse(canvas, 13, 0, 4, 5);
}

function drawFruit(canvas: Canvas, x: number, y: number, radius: number): void {
  strokePath(canvas, `M${x + 30} 120Q${x - 15} 280 ${x} ${y}`, '#5B5A2A', 11);
  canvas.fillStyle = createGradient(canvas, x - radius / 3, y - radius / 3, radius * 1.5, [
    '#FFD27A',
    '#F7931E',
    '#D2600F',
    '#6E2C0A',
  ]);
  fillEllipse(canvas, x, y, radius, radius * 0.96);
}

function drawTransformed(
  canvas: Canvas,
  { x, y, angle }: { x: number; y: number; angle: number },
  drawContent: () => void,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(angle);
  drawContent();
  canvas.restore();
}

function createGradient(
  canvas: Canvas,
  x: number,
  y: number,
  radius: number,
  colors: string[],
): CanvasGradient {
  const gradient = canvas.createRadialGradient(x, y, 0, x, y, radius);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillEllipse(canvas: Canvas, x: number, y: number, radiusX: number, radiusY: number): void {
  canvas.beginPath();
  canvas.ellipse(x, y, radiusX, radiusY, 0, 0, FULL_TURN);
  canvas.fill();
}

function strokePath(canvas: Canvas, path: string, color: string, width: number): void {
  canvas.strokeStyle = color;
  canvas.lineWidth = width;
  canvas.stroke(new Path2D(path));
}
