import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, and every record's id needs it.
globalThis.crypto ??= { getRandomValues } as Crypto;
