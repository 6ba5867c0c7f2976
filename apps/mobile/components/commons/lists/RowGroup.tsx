import { Children, createContext, type ReactNode } from "react";
import { View } from "react-native";
import { Heading } from "../Heading";

/** Tells a row to draw a hairline above itself in place of round corners. */
export const InRowGroup = createContext(false);

interface GroupPieceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** A stretch of a group's card. The first row's hairline is pulled out of sight, so no row needs to know its place. */
export const GroupPiece = ({ isFirst, isLast, children }: GroupPieceProps) => (
  <View className={`overflow-hidden bg-white ${isFirst ? "rounded-t-2xl" : ""} ${isLast ? "rounded-b-2xl" : ""}`}>
    <View className={isFirst ? "-mt-px" : "mt-0"}>
      <InRowGroup value>{children}</InRowGroup>
    </View>
  </View>
);

/** One card of rows, with hairlines between them. With no rows it draws nothing, not even its title. */
export const RowGroup = ({ title, children }: { title?: string; children: ReactNode }) =>
  Children.toArray(children).some(Boolean) && (
    <View className="gap-2">
      {title ? <Heading title={title} /> : null}
      <GroupPiece isFirst isLast>
        {children}
      </GroupPiece>
    </View>
  );
