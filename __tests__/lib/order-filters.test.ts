import { buildOrderListQuery, getShipDateRange, UNSHIPPED_STAGES } from '@/lib/order-filters';

describe('buildOrderListQuery', () => {
  it('defaults to unshipped orders, earliest first', () => {
    expect(buildOrderListQuery({}, '')).toMatchObject({ stage: UNSHIPPED_STAGES, descending: false });
  });

  it('searches every stage, latest first', () => {
    expect(buildOrderListQuery({}, '45001')).toMatchObject({ stage: undefined, descending: true });
  });

  it('searches within a stage that the user chose', () => {
    expect(buildOrderListQuery({ stage: 'draft' }, '45001').stage).toEqual(['draft']);
  });
});

describe('getShipDateRange', () => {
  it('covers the whole of a shorter next month', () => {
    expect(getShipDateRange('nextMonth', '2028-01-31')).toEqual({
      shipDateFrom: '2028-02-01',
      shipDateTo: '2028-02-29',
    });
  });
});
