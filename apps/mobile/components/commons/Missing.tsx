import { useWords } from "@/hooks/useWords";
import { EmptyState } from "./EmptyState";
import { Screen } from "./layout/Screen";

/** Stands in for a screen whose record is still being read or, once `loaded`, is not on this device. */
export const Missing = ({ loaded }: { loaded: unknown }) => {
  const words = useWords();
  return (
    <Screen>
      {loaded !== undefined && <EmptyState picture="notFound" hint={words.problem({ code: "not_found" })} />}
    </Screen>
  );
};
