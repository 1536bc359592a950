import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as v from 'valibot';

import { getUserPrefix, type KeyValueStorage, listKeys } from './keyValueStorage';
import { createStoredValue, type StoredValue } from './storedValue';
import { reportError } from '../platform/reportError';

export const deviceStorage: KeyValueStorage = AsyncStorage;

/** A value that every account on the phone shares. */
export function createDeviceValue<T>(name: string, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  return createStoredValue(deviceStorage, `device/${name}`, { schema }, reportError);
}

/** A value of one account, such as a draft. Deleting the account removes it. */
export function createUserValue<T>(userId: string, name: string, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  return createStoredValue(deviceStorage, `${getUserPrefix(userId)}values/${name}`, { schema }, reportError);
}

export async function deleteUserData(userId: string): Promise<void> {
  await deviceStorage.multiRemove(await listKeys(deviceStorage, getUserPrefix(userId)));
}
