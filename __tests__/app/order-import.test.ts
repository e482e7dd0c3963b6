import { renderHook } from '@testing-library/react-native';

import { useCreateImportedOrders } from '@/hooks/spreadsheets/useCreateImportedOrders';
import type { ImportedOrder } from '@/services/generated';

import { buildParty } from '../fixtures/base-data';
import { buildOrder } from '../fixtures/orders';
import { api, startTestApp } from '../support/render';

describe('saving imported orders', () => {
  const importedOrder: ImportedOrder = {
    styleNo: 'P1',
    customerPoNo: '',
    sampleId: null,
    styleName: null,
    coverPhotoId: null,
    customerId: null,
    currency: null,
    lines: [{ colour: 'Navy', size: 'M', qty: 1700, unitPrice: null }],
  };
  const terms = { customerId: buildParty().id, currency: 'CNY', shipDate: '2030-03-01', unitPrice: '8.5' };

  /** Returns the save function after an attempt with `terms` has failed. */
  async function failFirstAttempt() {
    await startTestApp();
    const { result } = await renderHook(() => useCreateImportedOrders([importedOrder]));
    api.reject('POST /orders', 503, 'database_unavailable');
    await expect(result.current(terms)).rejects.toThrow();
    api.respond('POST /orders', buildOrder({ version: 1 }));
    api.respond('PATCH /orders/{id}', buildOrder({ version: 2 }));
    return result.current;
  }

  it('applies the changed terms of a retry to a stored draft', async () => {
    const saveDrafts = await failFirstAttempt();

    const [id] = await saveDrafts({ ...terms, shipDate: '2030-04-01', unitPrice: '9' });

    expect(api.getRequests(`PATCH /orders/${id}`)).toMatchObject([
      { body: { version: 1, shipDate: '2030-04-01', lines: [{ unitPrice: '9' }] } },
    ]);
  });

  it('edits no draft when a retry has the same terms', async () => {
    const saveDrafts = await failFirstAttempt();

    await saveDrafts(terms);

    expect(api.getRequests('PATCH /orders/{id}')).toEqual([]);
  });
});
