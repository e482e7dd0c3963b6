import { waitFor } from '@testing-library/react-native';

import { api } from './render';

/** Waits until the bodies of all requests to `route` match `expectedBodies`, in order. */
export async function expectRequestBodies(route: string, expectedBodies: object[]) {
  await waitFor(() => expect(api.getRequests(route).map((request) => request.body)).toMatchObject(expectedBodies));
}

/** Waits for exactly one request to `route` and returns its body. */
export async function waitForRequestBody(route: string) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  return api.getRequests(route)[0]?.body;
}
