// The eight rules by which a clinic's books agree. Each reads a record a fixed number of times.
import { mayReadEntity } from "../engine/access";
import type { Viewer } from "../model/roles";
import { clientsHaveOneBalance } from "./balances";
import { linesAreChargedOnce } from "./charges";
import type { Fault, Finding } from "./faults";
import { horsesHaveOneOfEach, theAgendaStands } from "./horses";
import { linksHold } from "./links";
import { batchesAreTheirMovements, dosesHaveOneQuantity } from "./medicines";
import { holdsOnlyWhatIsGiven, rightsAreAsShown } from "./rights";
import type { Snapshot } from "./snapshot";

const numbered = (findingsByRule: Record<number, Iterable<Finding>>): Fault[] =>
  Object.entries(findingsByRule).flatMap(([rule, findings]) =>
    Array.from(findings, (finding) => ({ rule: Number(rule), ...finding })),
  );

/** `books` holds every record of the clinic, and `grants` the rights that its members' requests are checked against. */
export const faultsInClinic = async (books: Snapshot, grants: readonly Viewer[] = []): Promise<Fault[]> =>
  numbered({
    1: dosesHaveOneQuantity(books),
    2: batchesAreTheirMovements(books),
    3: linesAreChargedOnce(books),
    4: await clientsHaveOneBalance(books),
    5: horsesHaveOneOfEach(books),
    6: theAgendaStands(books),
    7: linksHold(books),
    8: rightsAreAsShown(books, grants),
  });

/** The two rules that are also about devices. `held` is what one has downloaded for this viewer. */
export const faultsOnDevice = async (held: Snapshot, viewer: Viewer): Promise<Fault[]> =>
  numbered({
    4: mayReadEntity(viewer, "invoice") ? await clientsHaveOneBalance(held) : [],
    8: holdsOnlyWhatIsGiven(held, viewer),
  });
