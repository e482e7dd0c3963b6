import { getNextDeadline } from '@/lib/letters-of-credit';

import { buildLetterOfCredit } from '../fixtures/trade';

describe('getNextDeadline', () => {
  it('is the latest ship date before any shipment', () => {
    expect(getNextDeadline(buildLetterOfCredit())).toBe('latestShipDate');
  });

  it('is the presentation deadline after the last shipment', () => {
    expect(getNextDeadline(buildLetterOfCredit({ shipmentDate: '2027-03-15' }))).toBe('presentationDeadline');
  });

  it('is the presentation deadline of a partial shipment when that comes first', () => {
    const credit = buildLetterOfCredit({ shipmentDate: '2027-02-01', presentationDeadline: '2027-02-22' });

    expect(getNextDeadline(credit)).toBe('presentationDeadline');
  });

  it('is null once the documents are presented', () => {
    expect(getNextDeadline(buildLetterOfCredit({ status: 'presented' }))).toBeNull();
  });
});
