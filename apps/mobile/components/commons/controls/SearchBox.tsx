import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../Icon";
import { Input } from "./Input";

interface SearchBoxProps {
  label: string;
  value: string;
  onChange(text: string): void;
  after?: ReactNode;
  autoFocus?: boolean;
}

export const SearchBox = ({ label, value, onChange, after, autoFocus }: SearchBoxProps) => (
  <Input
    quiet
    role="searchbox"
    label={label}
    placeholder={label}
    value={value}
    onChangeText={onChange}
    autoCorrect={false}
    enterKeyHint="search"
    after={after}
    autoFocus={autoFocus}
    before={
      <View className="pl-3.5">
        <Icon name="magnify" />
      </View>
    }
  />
);
