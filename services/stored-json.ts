import AsyncStorage from '@react-native-async-storage/async-storage';

export interface StoredJson<Value> {
  key: string;
  value: Value;
  /** The length of the serialized value. */
  length: number;
}

export async function listStoredKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Reads every value whose key starts with `prefix`. A value that is not valid JSON is skipped and left in storage. */
export async function readStoredJson<Value>(prefix: string): Promise<StoredJson<Value>[]> {
  const entries = await AsyncStorage.multiGet(await listStoredKeys(prefix));
  return entries.flatMap(([key, json]) => {
    try {
      return json ? [{ key, value: JSON.parse(json), length: json.length }] : [];
    } catch {
      return [];
    }
  });
}
