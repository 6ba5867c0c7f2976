import type { FileRef } from "@equine/domain/records/entries";
import { isPicture } from "@equine/domain/records/fileKinds";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Text } from "@/components/commons/Text";
import { useAction } from "@/hooks/useAction";
import { useMedia } from "@/hooks/useMedia";

interface FileTileProps {
  file: FileRef;
  label: string;
  onPress(): unknown;
  /** Makes the tile a tick box. */
  checked?: boolean;
  /** Drawn in its corner. */
  badge?: ReactNode;
}

export const FileTile = ({ file, label, onPress, checked, badge }: FileTileProps) => {
  const { run } = useAction();
  const showsPicture = isPicture(file.fileType);
  const source = useMedia(showsPicture ? file.fileUri : undefined, "thumbnail");
  return (
    <Tappable
      role={checked === undefined ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={checked}
      onPress={() => void run(onPress)}
      className={`h-[104px] w-[104px] items-center justify-center overflow-hidden rounded-xl bg-ground ${checked ? "border-4 border-brand" : "border border-rule"}`}
    >
      {source ? (
        <Image
          source={source}
          accessibilityLabel={file.name}
          cachePolicy="memory"
          style={{ width: 104, height: 104 }}
        />
      ) : (
        <>
          <Icon name={showsPicture ? "image-outline" : "file-pdf-box"} size={36} />
          <Text variant="tiny" numberOfLines={2} className="px-1 text-center">
            {file.name}
          </Text>
        </>
      )}
      <View className="absolute right-1 top-1">{badge}</View>
    </Tappable>
  );
};

export const FileTiles = ({ children }: { children: ReactNode }) => (
  <View className="flex-row flex-wrap gap-2">{children}</View>
);
