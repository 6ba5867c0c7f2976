import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";

const VARIANTS = {
  title: "font-display text-[30px] leading-[34px]",
  heading: "font-display text-[23px] leading-[27px]",
  /** Money, doses, times and chips: equal-width digits that read at arm's length. */
  figure: "font-display text-[20px] leading-[24px]",
  /** A long number that is there to be checked, and not read from afar. */
  digits: "font-figure text-[16px] leading-[18px]",
  smallFigure: "font-display text-[17px] leading-[21px]",
  strong: "font-strong text-[16px] leading-[21px]",
  /** Options that share a row. */
  label: "font-strong text-[15px] leading-[19px]",
  body: "font-body text-[16px] leading-[22px]",
  caption: "font-body text-[14.5px] leading-[20px]",
  tiny: "font-strong text-[12.5px] leading-[17px]",
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  colour?: Colour;
}

export const Text = ({
  variant = "body",
  colour = variant === "caption" ? "muted" : "ink",
  className = "",
  ...rest
}: TextProps) => (
  // Raleway's digits are old-style unless asked otherwise, and the class for that is dropped from phone builds.
  <NativeText
    // A browser shrinks text in a row by itself; a phone would let it run off the screen.
    className={`shrink ${VARIANTS[variant]} ${className}`}
    style={{ color: COLOURS[colour], fontVariant: ["lining-nums"] }}
    {...rest}
  />
);
