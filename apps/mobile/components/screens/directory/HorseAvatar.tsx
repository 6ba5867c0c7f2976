import type { Ring } from "@equine/domain/history/ring";
import type { Stored } from "@equine/domain/model/entities";
import { Image } from "expo-image";
import { View } from "react-native";
import { Icon } from "@/components/commons/Icon";
import { COLOURS } from "@/constants/theme";
import { useMedia } from "@/hooks/useMedia";
import { useWords } from "@/hooks/useWords";

// Each colour has its own sign, for sunlight and for colour blindness.
const RINGS = {
  green: { colour: "good", icon: "check-bold", on: "white" },
  yellow: { colour: "watch", icon: "clock-outline", on: "ink" },
  red: { colour: "alarm", icon: "exclamation-thick", on: "white" },
  dead: { colour: "muted", icon: "ribbon", on: "white" },
} as const;

interface HorseAvatarProps {
  horse: Stored<"horse">;
  ring: Ring;
  size?: number;
}

/** The horse's photo inside its status ring. */
export const HorseAvatar = ({ horse, ring, size = 52 }: HorseAvatarProps) => {
  const words = useWords();
  const photo = useMedia(horse.photoUri, "thumbnail");
  const state = horse.status === "dead" ? "dead" : ring;
  const { colour, icon, on } = RINGS[state];
  const badge = Math.max(22, size * 0.32);
  return (
    <View accessible role="img" aria-label={words.value(state)} style={{ width: size, height: size }}>
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-full bg-white"
        style={{ borderWidth: size > 60 ? 4 : 3, borderColor: COLOURS[colour] }}
      >
        {photo ? (
          <Image
            source={photo}
            accessibilityLabel={horse.name}
            cachePolicy="memory"
            style={{ width: size, height: size }}
          />
        ) : (
          <Icon name="horse-variant" size={size * 0.52} />
        )}
      </View>
      <View
        className="absolute -bottom-0.5 -right-1 items-center justify-center rounded-full border-2 border-white"
        style={{ width: badge, height: badge, backgroundColor: COLOURS[colour] }}
      >
        <Icon name={icon} size={badge * 0.6} colour={on} />
      </View>
    </View>
  );
};
