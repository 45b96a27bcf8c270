import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { Aggregate } from '@/services/charts/statistics';

export type ValueScale = ScaleLinear<number, number>;

/** The domain includes zero and is never empty, so negative and all-equal values have a baseline. */
export function createValueScale(
  aggregates: readonly Aggregate[],
  rangePx: [number, number],
): ValueScale {
  const [min = 0, max = 0] = extent([0, ...aggregates.map(({ value }) => value)]);
  return scaleLinear([min, min === max ? 1 : max], rangePx);
}
