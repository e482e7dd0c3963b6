import Big from 'big.js';

/** Returns `amount` as a whole percentage of `targetAmount`, or null without a target. */
export function calculateAchievedPercent(amount: string, targetAmount: string): number | null {
  // Rounded down, so that 100% always means that the target is met.
  return Big(targetAmount).gt(0) ? Big(amount).times(100).div(targetAmount).round(0, Big.roundDown).toNumber() : null;
}
