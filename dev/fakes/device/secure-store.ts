import type { SecureStore } from '@/services/device/secure-store';

export class FakeSecureStore implements SecureStore {
  readonly items = new Map<string, string>();

  getItem = async (key: string): Promise<string | null> => this.items.get(key) ?? null;
  setItem = async (key: string, value: string): Promise<void> => void this.items.set(key, value);
  removeItem = async (key: string): Promise<void> => void this.items.delete(key);
}
