import { Linking, Platform } from "react-native";

/** Hands the address to the device's own maps app. Nothing is looked up from here. */
export function openDirections(address: string): Promise<unknown> {
  const place = encodeURIComponent(address);
  return Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${place}`,
      android: `geo:0,0?q=${place}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    }),
  );
}
