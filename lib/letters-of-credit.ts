import type { LetterOfCreditRead } from '@/services/generated';

/** The lead time of the server's alerts for these deadlines. */
export const CREDIT_WARNING_DAYS = 14;

export type CreditDeadline = 'latestShipDate' | 'presentationDeadline' | 'expiry';

/** Whether the last of the order's goods have left. */
export function hasFinishedShipping(credit: LetterOfCreditRead): boolean {
  return credit.shipmentDate !== null && credit.shipmentDate >= credit.orderShipDate;
}

/** Returns the deadline to act on next, or null once the documents are presented. */
export function getNextDeadline(credit: LetterOfCreditRead): CreditDeadline | null {
  if (credit.status === 'expired') return 'expiry';
  if (credit.status !== 'received') return null;
  const mustPresentFirst = credit.shipmentDate !== null && credit.presentationDeadline < credit.latestShipDate;
  return hasFinishedShipping(credit) || mustPresentFirst ? 'presentationDeadline' : 'latestShipDate';
}
