import { Segmented } from "@/components/commons/controls/Segmented";
import { usePreferences } from "@/context/preferences";
import { useWords } from "@/hooks/useWords";

// Each in its own language, so that someone who cannot read the current one finds theirs.
const OPTIONS = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
] as const;

export const LanguageChoice = () => {
  const words = useWords();
  return (
    <Segmented
      label={words.field("language")}
      options={OPTIONS}
      value={words.language}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
};
