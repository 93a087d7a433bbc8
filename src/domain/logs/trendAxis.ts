import { MAX_PAIN_SCORE } from './logInput';
import type { MeasurementType } from './observationLog';

/** Each axis includes `baseValues`, so that a normal variation does not fill the chart. */
const AXES: Record<MeasurementType, { baseValues: number[]; margin: number; step: number }> = {
  weight: { baseValues: [], margin: 1, step: 1 },
  pain: { baseValues: [0, MAX_PAIN_SCORE], margin: 0, step: 1 },
  temperature: { baseValues: [35, 39], margin: 0, step: 1 },
  fluid: { baseValues: [0, 1000], margin: 0, step: 250 },
};

/** Returns three evenly spaced round values that span `values`. */
export function getAxisTicks(
  type: MeasurementType,
  values: readonly number[],
): [min: number, middle: number, max: number] {
  const { baseValues, margin, step } = AXES[type];
  const lowest = Math.max(0, Math.min(...values, ...baseValues) - margin);
  const highest = Math.max(...values, ...baseValues) + margin;
  const min = Math.floor(lowest / step) * step;
  const interval = Math.ceil((highest - min) / 2 / step) * step;
  return [min, min + interval, min + 2 * interval];
}
