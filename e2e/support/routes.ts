import type { ApiUser } from './api';

export async function findFirstId(user: ApiUser, listUrl: string): Promise<string> {
  return (await user.get(listUrl)).items[0].id;
}

/** Returns a `captureScreen` route: `template` with `{id}` replaced by the id of the first item of `listUrl`. */
export function buildRecordRoute(listUrl: string, template: string) {
  return async (user: ApiUser) => template.replace('{id}', await findFirstId(user, listUrl));
}
