/** Arranges data through the real API, as the users of one company. */
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import axios from 'axios';

import demoLogins from '../../server/dev/demo/logins.json';
import type { Role, SessionRead } from '../../services/generated';
import { SERVER_URL, TIME_ZONE } from './environment';

export const PASSWORD = 'correct horse battery';
const DAY_MS = 86_400_000;

const httpClient = axios.create({
  baseURL: SERVER_URL,
  proxy: false,
  validateStatus: null,
  // The server closes an idle connection after 5 seconds, which fails a request that reuses it at that moment.
  httpAgent: new Agent({ keepAlive: false }),
});

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** The `YYYY-MM-DD` date `dayOffset` days from today in the test companies' time zone. */
export function getDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv-SE', { timeZone: TIME_ZONE });
}

async function sendRequest(method: string, url: string, data?: object, token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await httpClient.request({ method, url, data, headers });
  if (response.status >= 400)
    throw new Error(`${method} ${url} returned ${response.status}: ${JSON.stringify(response.data)}`);
  return response.data;
}

export class ApiUser {
  constructor(readonly session: SessionRead) {}

  get = (url: string) => sendRequest('GET', url, undefined, this.session.token);
  post = (url: string, data?: object) => sendRequest('POST', url, data, this.session.token);
  patch = (url: string, data: object) => sendRequest('PATCH', url, data, this.session.token);
}

export class ApiCompany {
  constructor(readonly admin: ApiUser) {}

  static async register() {
    const registration = { companyName: 'Test Garments', baseCurrency: 'CNY', timeZone: TIME_ZONE };
    const account = { name: 'Wang Fang', email: generateEmail(), password: PASSWORD };
    return new ApiCompany(new ApiUser(await sendRequest('POST', '/auth/register', { ...registration, ...account })));
  }

  async addUser(role: Role, name = 'Li Wei') {
    const { code } = await this.admin.post('/invites', { role });
    return new ApiUser(
      await sendRequest('POST', '/auth/join', { code, name, email: generateEmail(), password: PASSWORD }),
    );
  }

  createCustomer(overrides: object = {}) {
    const customer = { type: 'customer', name: 'Nordvik Apparel', country: 'Sweden', currency: 'CNY' };
    return this.admin.post('/parties', { ...customer, paymentTermsDays: 30, ...overrides });
  }

  createSupplier(overrides: object = {}) {
    return this.createCustomer({ type: 'supplier', name: 'Keqiao Mill', country: 'China', ...overrides });
  }

  createMaterial(overrides: object = {}) {
    const material = { code: 'F-1001', name: 'Cotton jersey', kind: 'fabric', unit: 'm', safetyStock: '0' };
    return this.admin.post('/materials', { ...material, ...overrides });
  }

  createSample(overrides: object = {}) {
    const sample = { styleNo: 'P2701', name: 'Piqué polo', sizes: ['M'], colours: ['Navy'], bom: [] };
    return this.admin.post('/samples', { ...sample, ...overrides });
  }

  /** A confirmed order of 1,000 navy pieces in size M at CNY 10, shipping in 90 days. */
  async createConfirmedOrder(overrides: { customerId?: string; [field: string]: unknown } = {}) {
    const customerId = overrides.customerId ?? (await this.createCustomer()).id;
    const lines = [{ colour: 'Navy', size: 'M', qty: 1000, unitPrice: '10' }];
    const order = await this.admin.post('/orders', {
      customerId,
      currency: 'CNY',
      shipDate: getDate(90),
      lines,
      ...overrides,
    });
    return this.admin.post(`/orders/${order.id}/submit`);
  }
}

export async function logInToDemoCompany(role: Role) {
  const email = demoLogins.users.find((login) => login.role === role)?.email;
  return new ApiUser(await sendRequest('POST', '/auth/login', { email, password: demoLogins.password }));
}
