import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const secureStore: SecureStore = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
