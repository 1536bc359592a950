import { getRandomValues } from 'expo-crypto';

// Hermes has neither of these. uuid calls the first, and three calls the second when it is imported.
globalThis.crypto ??= { getRandomValues } as Crypto;
process.emitWarning ??= () => undefined;
