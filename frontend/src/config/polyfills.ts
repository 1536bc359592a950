import { getRandomValues } from 'expo-crypto';

// uuid calls crypto.getRandomValues, which Hermes lacks.
globalThis.crypto ??= { getRandomValues } as Crypto;
