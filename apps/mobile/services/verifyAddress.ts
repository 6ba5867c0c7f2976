// The address for the QR code of a copy made with no signal: the one that the server last gave this device.
import type { VerifyAddress } from "@equine/domain/documents/verifyCode";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Caller, send } from "@/api/http";

const KEY = "verify-address";

export async function knownVerifyAddress(): Promise<VerifyAddress> {
  const kept = await AsyncStorage.getItem(KEY);
  if (kept) return JSON.parse(kept) as VerifyAddress;
  return { url: (process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin).replace(/\/+$/, ""), localOnly: true };
}

export async function refreshVerifyAddress(caller: Caller): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify(await send<VerifyAddress>("GET", "/verification-address", caller)));
}
