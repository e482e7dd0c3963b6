const STEP_MULTIPLES = [1, 2, 2.5, 5, 10];
const TARGET_INTERVAL_COUNT = 3;

/** Returns round, evenly spaced axis values that include zero and span `values`. */
export function calculateAxisTicks(values: readonly number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  const rawStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(rawStep));
  const step = magnitude * (STEP_MULTIPLES.find((multiple) => multiple * magnitude >= rawStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}
