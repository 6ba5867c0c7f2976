import { sortBy } from "@equine/domain/common/lists";
import { say } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { findingsOfVisit } from "@equine/domain/visits/queries";
import { ActionGrid } from "@/components/commons/controls/ActionGrid";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { VitalSignsRow } from "@/components/screens/records/examinations/VitalSignsRow";
import type { StopSummary } from "@/components/screens/schedule/today/stopSummary";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useLanguage } from "@/hooks/useWords";
import type { Shortcut } from "@/types/feature";
import { DocumentRow } from "../documents/DocumentRow";

type Tool = Shortcut<(of: { horseId: string; visitId: string }) => Destination>;

const ROUTINE: Tool[] = [
  {
    label: ["Tomar constantes", "Take vital signs"],
    icon: "heart-pulse",
    tint: "blush",
    to: (of) => ["VitalSigns", of],
  },
  { label: ["Administrar", "Give a medicine"], icon: "needle", tint: "mint", to: (of) => ["GiveMedicine", of] },
  { label: ["Nota", "Note"], icon: "note-text-outline", tint: "blush", to: ({ horseId }) => ["NoteForm", { horseId }] },
];

const SERIOUS: Tool[] = [
  {
    label: ["Consentimiento", "Consent"],
    icon: "draw-pen",
    tint: "powder",
    to: ({ horseId }) => ["DocumentForm", { horseId }],
  },
  {
    label: ["Hoja de derivación", "Referral sheet"],
    icon: "hospital-building",
    tint: "lilac",
    to: (of) => ["Referral", of],
  },
];

/**
 * What was found and signed during a one-horse visit. Any visit may turn serious, so the emergency tools also appear
 * once vital signs have been taken.
 */
export const Findings = ({ stop, horse: { id: horseId } }: { stop: StopSummary; horse: Stored<"horse"> }) => {
  const language = useLanguage();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { visitId, visit } = stop;
  const found = useRecords(
    (read) => findingsOfVisit(read, horseId, stop),
    [horseId, visitId, visit?.finishedAt],
    [stop],
  );
  if (!found) return null;
  const { readings, notes, documents } = found;
  const tools = [...ROUTINE, ...(visit?.isEmergency || readings.length > 0 ? SERIOUS : [])]
    .map((tool) => ({ ...tool, to: tool.to({ horseId, visitId }) }))
    .filter(({ to }) => mayOpen(to[0]));
  return (
    <>
      <RowGroup>
        {sortBy(readings, ({ at }) => at).map((record) => (
          <VitalSignsRow key={record.id} record={record} />
        ))}
        {sortBy(notes, ({ at }) => at).map((record) => (
          <TimelineRow key={record.id} item={{ entity: "timelineEntry", record, at: record.at }} />
        ))}
        {documents.map((record) => (
          <DocumentRow key={record.id} record={record} />
        ))}
      </RowGroup>
      <ActionGrid
        actions={tools.map(({ label, to, ...look }) => ({
          ...look,
          label: say(label, language),
          onPress: () => open(...to),
        }))}
      />
    </>
  );
};
