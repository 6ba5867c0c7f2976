import { type DirectoryEntry, directoryOf, searchDirectory } from "@equine/domain/directory/directorySearch";
import type { Ring } from "@equine/domain/history/ring";
import type { Stored } from "@equine/domain/model/entities";
import { readChip } from "@equine/domain/sharing/chips/frames";
import { reporting } from "@equine/sync/reporting";
import { useEffect, useMemo } from "react";
import { Button } from "@/components/commons/controls/Button";
import { SearchBox, type SearchBoxProps } from "@/components/commons/controls/SearchBox";
import { EmptyState } from "@/components/commons/EmptyState";
import { Initials } from "@/components/commons/Initials";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PendingMark } from "@/components/commons/PendingMark";
import { useClinic } from "@/context/clinic";
import { type Destination, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { ReaderButton } from "../sharing/chips/ReaderButton";
import { UnknownChip } from "../sharing/chips/UnknownChip";
import { HorseCard } from "./HorseCard";

const TEXTS = {
  clear: ["Borrar la búsqueda", "Clear the search"],
  noMatch: ["Nada coincide con lo que has escrito.", "Nothing matches what you typed."],
} as const;

const INDEX_AFTER_MS = 1500;

export const DIRECTORY_ICONS = { horse: "horse-variant", client: "account-outline", yard: "barn" } as const;

export const screenOf = ({ kind, id }: DirectoryEntry): Destination =>
  kind === "horse"
    ? ["Horse", { horseId: id }]
    : kind === "client"
      ? ["Client", { clientId: id }]
      : ["Yard", { yardId: id }];

export const DirectorySearchBox = ({ hasReader, ...box }: SearchBoxProps & { hasReader?: boolean }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  // Built while the vet reads the screen, so that the first letter does not wait for it.
  useEffect(() => {
    const timer = setTimeout(() => void directoryOf(store).catch(reporting("indexing the directory")), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [store]);
  const clear = <Button iconOnly kind="plain" icon="close" label={t("clear")} onPress={() => box.onChange("")} />;
  return <SearchBox {...box} after={box.value ? clear : hasReader && <ReaderButton />} />;
};

/** A reader that acts as a keyboard wraps the chip's number in its own format. */
export const useDirectory = (query: string): DirectoryEntry[] | undefined => {
  const directory = useRecords(directoryOf);
  return useMemo(() => directory && searchDirectory(directory, readChip(query) ?? query), [directory, query]);
};

export const NoMatch = ({ query }: { query: string }) => {
  const t = useTexts(TEXTS);
  const chipNo = readChip(query);
  return chipNo ? <UnknownChip chipNo={chipNo} /> : <EmptyState picture="notFound" hint={t("noMatch")} />;
};

export const DirectoryRow = ({ entry, ringOf }: { entry: DirectoryEntry; ringOf(horse: Stored<"horse">): Ring }) => {
  const { open } = useNavigate();
  const { kind, id, name, detail, horse } = entry;
  if (horse) return <HorseCard horse={horse} ring={ringOf(horse)} detail={detail} />;
  return (
    <ListRow
      start={kind === "client" ? <Initials name={name} tint={pastelOf(id)} /> : undefined}
      icon={DIRECTORY_ICONS[kind]}
      iconTint={pastelOf(id)}
      title={name}
      detail={entry.client?.phone ?? detail}
      end={<PendingMark entity={kind} id={id} />}
      onPress={() => open(...screenOf(entry))}
    />
  );
};
