import { Image } from "expo-image";
import { View } from "react-native";
import { Text } from "@/components/commons/Text";
import { useMedia } from "@/hooks/useMedia";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  waiting: [
    "La imagen aparecerá en cuanto llegue a este dispositivo.",
    "The image will appear once it reaches this device.",
  ],
} as const;

/** Fills its parent. The thumbnail stands in until the whole file is here, which with no signal may be all there is. */
export const FullPicture = ({ uri, label }: { uri: string; label: string }) => {
  const t = useTexts(TEXTS);
  const [full, thumbnail] = [useMedia(uri, "full"), useMedia(uri, "thumbnail")];
  const source = full ?? thumbnail;
  return (
    <View className="pointer-events-none flex-1 justify-center bg-black">
      {source ? (
        <Image
          source={source}
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="memory"
          allowDownscaling={false}
          style={{ flex: 1 }}
        />
      ) : (
        <Text colour="white" className="px-6 text-center">
          {t("waiting")}
        </Text>
      )}
    </View>
  );
};
