/** Finds the records that screenshots show. */
import type { ApiUser } from './api';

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
