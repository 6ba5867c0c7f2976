import type { Stored } from "@equine/domain/model/entities";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useWords } from "@/hooks/useWords";
import { TimelineRow } from "./TimelineRow";

/** The doses that an act brought, in its form. Each opens its own correction. */
export const DoseRows = ({ doses }: { doses: readonly Stored<"treatment">[] }) => (
  <RowGroup title={useWords().field("medicines")}>
    {doses.map((dose) => (
      <TimelineRow key={dose.id} underVisit item={{ entity: "treatment", record: dose, at: dose.startDate }} />
    ))}
  </RowGroup>
);
