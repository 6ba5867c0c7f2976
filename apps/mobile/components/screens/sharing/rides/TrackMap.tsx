import { extentOf } from "@equine/domain/sharing/rides/drawing";
import { Platform } from "react-native";
import MapView, { Polyline } from "react-native-maps";
import { BareTrack } from "./BareTrack";
import { GAIT_COLOURS, MAP_HEIGHT } from "./trackStyle";

const ROOM = 1.3;

export const TrackMap: typeof BareTrack = ({ stretches }) => {
  // With no key Google's map takes the whole app down, where no error boundary can catch it.
  if (Platform.OS === "android" && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY)
    return <BareTrack stretches={stretches} />;
  const { centre, span } = extentOf(stretches.flatMap(({ places }) => places));
  return (
    <MapView
      style={{ height: MAP_HEIGHT }}
      toolbarEnabled={false}
      initialRegion={{
        latitude: centre.lat,
        longitude: centre.lng,
        latitudeDelta: span.lat * ROOM,
        longitudeDelta: span.lng * ROOM,
      }}
    >
      {stretches.map(({ gait, places }, at) => (
        <Polyline
          key={at}
          coordinates={places.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
          strokeColor={GAIT_COLOURS[gait]}
          strokeWidth={5}
        />
      ))}
    </MapView>
  );
};
