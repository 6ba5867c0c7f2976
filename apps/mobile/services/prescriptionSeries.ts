import { randomCode } from "@equine/domain/common/codes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";

const LENGTH = 6;

/** This user's series on this device, drawn once, so that prescriptions are numbered with no signal. */
export async function prescriptionSeries(userId: string): Promise<string> {
  const key = `equine-prescription-series/${userId}`;
  const kept = await AsyncStorage.getItem(key);
  if (kept) return kept;
  const series = randomCode(LENGTH, getRandomBytes);
  await AsyncStorage.setItem(key, series);
  return series;
}
