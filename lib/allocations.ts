/** The arithmetic of the payment forms. The server checks the result again. */
import Big from 'big.js';

import { parseDecimalInput, roundAmount, sumDecimals } from './numbers';

export interface AllocationLine {
  entryId: string;
  openAmount: string;
  /** As typed; blank allocates nothing. */
  amount: string;
}

/** Sums typed amounts, counting blank or invalid text as zero. */
export function sumTypedAmounts(texts: readonly string[]): Big {
  return sumDecimals(texts.map((text) => parseDecimalInput(text) ?? 0));
}

export function getMinimum(first: Big, second: Big): Big {
  return first.lt(second) ? first : second;
}

/** Fills `entries` in order until `total` is used up. */
export function allocateInOrder(total: Big, entries: readonly { id: string; openAmount: string }[]): AllocationLine[] {
  let remaining = total;
  return entries.map(({ id, openAmount }) => {
    const share = getMinimum(remaining, Big(openAmount));
    remaining = remaining.minus(share);
    return { entryId: id, openAmount, amount: share.gt(0) ? share.toFixed() : '' };
  });
}

/** The gain in `baseCurrency` from settling `amount`, booked at `bookedRate`, with a payment at `paymentRate`. */
export function calculateExchangeGain(
  kind: 'cash_in' | 'cash_out',
  amount: Big,
  { paymentRate, bookedRate }: { paymentRate: Big; bookedRate: Big },
  baseCurrency: string,
): Big {
  const paidValue = roundAmount(amount.times(paymentRate), baseCurrency);
  const bookedValue = roundAmount(amount.times(bookedRate), baseCurrency);
  return kind === 'cash_in' ? paidValue.minus(bookedValue) : bookedValue.minus(paidValue);
}
