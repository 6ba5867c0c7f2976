import { View } from "react-native";
import { TARGET } from "@/constants/theme";
import { useRoom } from "@/hooks/useRoom";
import { useTexts } from "@/hooks/useWords";
import { labelWidth, tabsInView } from "@/utils/fitting";
import { Fade } from "../Fade";
import { Menu } from "../menu/Menu";
import { Text } from "../Text";
import type { OptionsProps, OptionValue } from "./option";
import { Tappable } from "./Tappable";

const TEXTS = { more: ["Más", "More"] } as const;
const [PADDING, CHEVRON, LARGEST_LABEL] = [20, 20, 1.15];

/** Navigation within a screen. The tabs that do not fit go under "More". It needs a place that gives it a width. */
export const Tabs = <T extends OptionValue>({ label, options, value, onChange }: OptionsProps<T>) => {
  const more = useTexts(TEXTS)("more");
  const { room, fontScale, onLayout } = useRoom();
  const widthOf = (text: string) => Math.max(TARGET, labelWidth(text, Math.min(fontScale, LARGEST_LABEL)) + PADDING);
  const chosen = options.findIndex((option) => option.value === value);
  const inView = tabsInView(
    options.map((option) => widthOf(option.label)),
    chosen,
    room,
    widthOf(more) + CHEVRON,
  );
  const rest = options.filter((_, at) => !inView.includes(at));
  return (
    <View className="flex-row overflow-hidden" onLayout={onLayout}>
      <View className="absolute inset-x-0 bottom-0 h-px bg-rule" />
      <View role="tablist" aria-label={label} className={`flex-row ${rest.length > 0 || room < 480 ? "grow" : ""}`}>
        {options.map(
          (option, at) =>
            inView.includes(at) && (
              <Tappable
                key={String(option.value)}
                role="tab"
                aria-label={option.name ?? option.label}
                aria-selected={at === chosen}
                onPress={() => onChange(option.value)}
                className="grow items-center justify-center rounded-t-xl px-[10px]"
              >
                <Fade shown={at === chosen} className="inset-x-0 bottom-0 h-[3px] rounded-t-full bg-brand" />
                <Text
                  variant="strong"
                  colour={at === chosen ? "brand-deep" : "muted"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={LARGEST_LABEL}
                >
                  {option.label}
                </Text>
              </Tappable>
            ),
        )}
      </View>
      <Menu
        text={more}
        items={rest.map((option) => ({ label: option.label, onPress: () => onChange(option.value) }))}
      />
    </View>
  );
};
