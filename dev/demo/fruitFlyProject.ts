import { randomPoisson } from 'd3-random';
import { minBy, range, sortBy } from 'es-toolkit';

import { toLngLat } from '@/services/geo/coordinates';
import { getDestination, getDistanceM } from '@/services/geo/measurement';
import { DEFAULT_MARKER_COLOR } from '@/theme/colors';
import type { LngLat } from '@/types/geo';
import type { Asset } from '@/types/records';
import {
  buildDemoAsset,
  buildDemoSample,
  buildDemoShape,
  formatCode,
  getRandom,
  type DemoProject,
} from '@dev/demo/demoRecords';
import { listParcelSites, listRoadVertices } from '@dev/demo/sites';
import { buildField } from '@dev/testing/builders';

const TRAP_COUNT = 96;
const MIN_TRAP_SPACING_M = 100;
const NETWORK_HALF_WIDTH_DEG = 0.0072;
const WEEK_COUNT = 12;
const PEAK_WEEK_OFFSET = 1.5;
const OUTBREAK_CENTER: LngLat = [145.3512, -36.4158];
const OUTBREAK_RADIUS_M = 210;
const SECOND_DETECTION_CENTER: LngLat = [145.3445, -36.4243];
const DELIMITING_TRAP_COUNT = 12;
const DELIMITING_SPIRAL_STEP_M = 54;
const GOLDEN_ANGLE_DEG = 137.5;
const OUTBREAK_COLOR = '#D7362B';
const SENTINEL_COLOR = '#7B54C9';
const PACKHOUSE_INDEX = 13;
const PACKHOUSE_SITE: LngLat = [145.3507, -36.4203];

/** The extra traps that are set around a detection, evenly spread on a spiral. */
function listDelimitingSites(): LngLat[] {
  return range(DELIMITING_TRAP_COUNT).map((index) =>
    getDestination(
      OUTBREAK_CENTER,
      index * GOLDEN_ANGLE_DEG,
      DELIMITING_SPIRAL_STEP_M * Math.sqrt(index + 0.5),
    ),
  );
}

/** From north to south, except for the packhouse trap. */
function listTrapSites(): LngLat[] {
  const delimitingSites = listDelimitingSites();
  const fixedSites = [PACKHOUSE_SITE, ...delimitingSites];
  const orchardSites = listParcelSites('orchard')
    .filter(([lng]) => Math.abs(lng - PACKHOUSE_SITE[0]) < NETWORK_HALF_WIDTH_DEG)
    .filter((site) => fixedSites.every((other) => getDistanceM(site, other) > MIN_TRAP_SPACING_M));
  const sites = [
    ...delimitingSites,
    ...sortBy(orchardSites, [(site) => getDistanceM(site, PACKHOUSE_SITE)]),
  ]
    .slice(0, TRAP_COUNT - 1)
    .sort((site, other) => other[1] - site[1]);
  sites.splice(PACKHOUSE_INDEX, 0, PACKHOUSE_SITE);
  return sites;
}

function buildTraps(): Asset[] {
  const roadVertices = listRoadVertices();
  const countByRoad = new Map<string, number>();

  return listTrapSites().map((site, index) => {
    const code = formatCode('T', index);
    if (index === PACKHOUSE_INDEX) {
      return buildDemoAsset(site, {
        code,
        name: 'Packhouse east',
        notes: 'Third row from the gate, north side of the tree.',
      });
    }

    const roadName =
      minBy(roadVertices, ({ position }) => getDistanceM(site, position))?.name ?? 'Orchard';
    const trapNumber = (countByRoad.get(roadName) ?? 0) + 1;
    countByRoad.set(roadName, trapNumber);
    return buildDemoAsset(site, {
      code,
      name: `${roadName} ${trapNumber}`,
      color: getTrapColor(site, index),
    });
  });
}

function getTrapColor(site: LngLat, index: number): string | null {
  if (getDistanceM(site, OUTBREAK_CENTER) < OUTBREAK_RADIUS_M) return OUTBREAK_COLOR;
  return index % 11 === 0 ? SENTINEL_COLOR : null;
}

/** A background catch plus an outbreak and a smaller detection, Gaussian in distance and in time. */
function getExpectedCatch(trap: Asset, weekOffset: number): number {
  const getFalloff = (center: LngLat) =>
    Math.exp(-((getDistanceM(toLngLat(trap), center) / OUTBREAK_RADIUS_M) ** 2));
  const timeFactor = Math.exp(-(((weekOffset - PEAK_WEEK_OFFSET) / 4) ** 2));
  return (
    0.4 +
    timeFactor * (2 + 34 * getFalloff(OUTBREAK_CENTER) + 20 * getFalloff(SECOND_DETECTION_CENTER))
  );
}

export function buildFruitFlyProject(): DemoProject {
  const count = buildField({
    label: 'Fly count',
    unit: 'flies',
    required: true,
    min: 0,
    isInteger: true,
  });
  const condition = buildField({
    label: 'Trap condition',
    type: 'choice',
    options: ['Good', 'Damaged', 'Missing'],
    sortIndex: 1,
  });
  const lure = buildField({ label: 'Lure replaced', type: 'boolean', sortIndex: 2 });
  const notes = buildField({ label: 'Notes', type: 'text', sortIndex: 3 });
  const assets = buildTraps();

  // This week's round is two-thirds done.
  const samples = range(WEEK_COUNT).flatMap((weekOffset) =>
    assets.slice(0, weekOffset === 0 ? 62 : TRAP_COUNT).map((trap, index) => {
      const flyCount = randomPoisson.source(getRandom)(getExpectedCatch(trap, weekOffset))();
      return buildDemoSample(trap, weekOffset * 7 + 3 - Math.floor((index * 3) / TRAP_COUNT), {
        [count.id]: flyCount,
        [condition.id]: getRandom() < 0.05 ? 'Damaged' : 'Good',
        [lure.id]: weekOffset % 6 === 1,
        ...(flyCount > 25 && {
          [notes.id]: 'Fallen fruit under the tree. Specimens sent to the lab.',
        }),
      });
    }),
  );

  return {
    name: 'Alder Valley fruit fly',
    description: 'Weekly lure trap checks across the valley’s orchards.',
    defaultMarkerColor: DEFAULT_MARKER_COLOR,
    fields: [count, condition, lure, notes],
    assets,
    samples,
    shapes: [
      buildDemoShape({ name: 'Outbreak zone', coords: [OUTBREAK_CENTER], radiusM: 300 }),
      buildDemoShape({
        name: 'Packhouse block',
        kind: 'polygon',
        radiusM: null,
        coords: [
          [145.3488, -36.4192],
          [145.3526, -36.42],
          [145.3518, -36.4226],
          [145.348, -36.4218],
        ],
      }),
      buildDemoShape({
        name: 'Fruit inspection transect',
        kind: 'line',
        radiusM: null,
        coords: [
          [145.3415, -36.4235],
          [145.3448, -36.4262],
          [145.3492, -36.4274],
        ],
      }),
    ],
  };
}
