/** The part of AsyncStorage that the app uses. Only a write to a single key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Every key that holds data of an account starts with this prefix. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
