/** Finds or creates the records that screenshots show. */
import { type ApiUser, getDate } from './api';

export async function findFirstId(user: ApiUser, listUrl: string): Promise<string> {
  return (await user.get(listUrl)).items[0].id;
}

/** Returns a `captureScreen` route: `template` with `{id}` replaced by the id of the first item of `listUrl`. */
export function buildRecordRoute(listUrl: string, template: string) {
  return async (user: ApiUser) => template.replace('{id}', await findFirstId(user, listUrl));
}

export function findOrderId(user: ApiUser, customerPoNo: string): Promise<string> {
  return findFirstId(user, `/orders?search=${customerPoNo}`);
}

/** Returns the route of a demo order, followed by `suffix`, such as `/amend` or `?tab=shipping`. */
export function buildOrderRoute(customerPoNo: string, suffix = '') {
  return buildRecordRoute(`/orders?search=${customerPoNo}`, `/orders/{id}${suffix}`);
}

export function createParty({ post }: ApiUser, type: 'customer' | 'supplier', name: string) {
  return post('/parties', { type, name, country: '', currency: 'CNY', paymentTermsDays: 30 });
}

/** Confirms an order of 1,000 pieces at CNY 10 in a new company, and returns its id. */
export async function createConfirmedOrder(user: ApiUser): Promise<string> {
  const customerId = (await createParty(user, 'customer', 'Nordvik Apparel')).id;
  const lines = [{ colour: 'Navy', size: 'M', qty: 1000, unitPrice: '10' }];
  const { id } = await user.post('/orders', { customerId, currency: 'CNY', shipDate: getDate(60), lines });
  await user.post(`/orders/${id}/submit`);
  return id;
}
