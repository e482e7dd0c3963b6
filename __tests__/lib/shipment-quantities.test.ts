import { addPendingShipments, getRemainingQty, isAboveTolerance, previewShipment } from '@/lib/shipment-quantities';

import { buildOrder, buildOrderLine } from '../fixtures/orders';

describe('shipment quantities', () => {
  it('leaves nothing remaining of an over-shipped line', () => {
    expect(getRemainingQty(buildOrderLine({ qty: 500, shippedQty: 510 }))).toBe(0);
  });

  it('counts queued shipments as shipped', () => {
    const order = buildOrder({
      shippedQty: 100,
      lines: [buildOrderLine({ shippedQty: 100 }), buildOrderLine({ size: 'M' })],
    });
    const shipment = { lines: [{ colour: 'Navy', size: 'S', qty: 30 }] };

    expect(addPendingShipments(order, [shipment, shipment])).toMatchObject({
      shippedQty: 160,
      lines: [{ shippedQty: 160 }, { shippedQty: 0 }],
    });
  });

  it.each([
    [630, false],
    [631, true],
  ])('with 400 of 1,000 shipped at 3%%, %i more is above the tolerance: %s', (qty, expected) => {
    expect(isAboveTolerance(buildOrderLine({ qty: 1000, shippedQty: 400 }), qty, '3')).toBe(expected);
  });

  it.each([
    [1940, true],
    [1939, false],
  ])('%i of 2,000 at 3%% is within the tolerance: %s', (qty, expected) => {
    expect(previewShipment(buildOrder(), [{ colour: 'Navy', size: 'S', qty }]).isWithinTolerance).toBe(expected);
  });
});
