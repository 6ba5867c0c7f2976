import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";

export const IconTile = ({ icon, tint = "powder" }: { icon: IconName; tint?: Colour }) => (
  <View className="h-11 w-11 items-center justify-center rounded-xl" style={{ backgroundColor: COLOURS[tint] }}>
    <Icon name={icon} colour={tint === "brand" ? "white" : "muted"} />
  </View>
);
