import { invoiceWork } from "@equine/domain/billing/invoices/drafts";
import { groupBy, sortBy } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import { fold } from "@equine/domain/common/search";
import { dayOf } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Stored } from "@equine/domain/model/entities";
import { chargesOfStop } from "@equine/domain/visits/queries";
import { isForOwner, visitReport } from "@equine/domain/visits/visitPapers";
import { horsesSeen } from "@equine/domain/visits/visits";
import { problemOf } from "@equine/sync/reporting";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { AddRow } from "@/components/commons/lists/AddRow";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { ChargesToInvoice } from "@/components/screens/billing/invoices/ChargesToInvoice";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/files/papers";
import { showProblem } from "@/services/toasts";
import { CatalogSheet } from "./CatalogSheet";
import { Findings } from "./Findings";
import { DeathNotice, OwnerNotice } from "./HorseNotices";
import { Recheck } from "./Recheck";
import { VisitFrame } from "./VisitFrame";
import { VisitHorses } from "./VisitHorses";
import type { VisitView } from "./visitView";

const TEXTS = {
  invoiceAll: ["Facturar a los {{count}} clientes · {{total}}", "Invoice all {{count}} clients · {{total}}"],
  report: ["Informe de la visita", "Visit report"],
  work: ["Trabajo realizado", "Work done"],
  add: ["Añadir servicio", "Add service"],
} as const;

/** What each owner owes, and what may follow a visit: the invoice, a recheck and a report. */
export const FinishedVisit = ({ view }: { view: VisitView }) => {
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const { store, clinic, viewer, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { stop, lines, items, clients } = view;
  const { visitId } = stop;
  const [addingTo, setAddingTo] = useState<string>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const { charges = [], owing = [] } =
    useRecords((read) => chargesOfStop(read, stop, leftOut), [], [stop, leftOut]) ?? {};
  const seenIds = horsesSeen(stop, lines, []);
  const seen = stop.horses.filter(({ id }) => seenIds.includes(id));
  const putDown = seen.filter(({ id }) =>
    lines.some(
      ({ horseId, catalogItemId = "" }) => horseId === id && items.get(catalogItemId)?.starterKey === "euthanasia",
    ),
  );
  const living = seen.filter((horse) => horse.status === "active" && !putDown.includes(horse));

  // One at a time, so that a client whose tax details are missing holds up nobody else's invoice.
  const invoiceAll = async () => {
    const results = await Promise.allSettled(
      owing.map(({ clientId, charges: owed }) => store.save((read) => invoiceWork(read, clientId, owed))),
    );
    const [problem] = results.flatMap((result) =>
      result.status === "rejected" ? problemOf(result.reason, "invoicing a visit") : [],
    );
    if (problem) showProblem(problem);
  };
  const report = async (horses: Stored<"horse">[], owner: Stored<"client"> | undefined) => {
    const day = dayOf(stop.visit?.startedAt ?? stop.start, clinic.timeZone);
    await sharePaper(
      await visitReport(store, horses, { clinic, visitId, day, language: owner?.language ?? language }),
      transport,
    );
  };

  const total = format.money(sumMoney(owing.map((balance) => balance.total)));
  const footer = owing.length > 1 && mayWriteEntity(viewer, "invoiceDraft") && (
    <Button
      icon="file-document-multiple-outline"
      label={t("invoiceAll", { count: owing.length, total })}
      onPress={invoiceAll}
    />
  );
  const byOwner = groupBy(
    seen.filter((horse) => isForOwner(horse, lines)),
    ({ id, clientId }) => clientId ?? id,
  );
  return (
    <VisitFrame stop={stop} footer={footer}>
      {seen.map((horse) => (
        <OwnerNotice key={horse.id} horse={horse} />
      ))}
      {putDown.map((horse) => (
        <DeathNotice key={horse.id} horse={horse} />
      ))}
      <ChargesToInvoice
        leftOut={leftOut}
        onLeftOut={setLeftOut}
        charges={sortBy(charges, ({ clientId }) => fold(clients.get(clientId)?.name ?? ""))}
      />
      <Recheck horseIds={living.map(({ id }) => id)} assigneeId={stop.appointments[0].assigneeId} />
      <RowGroup>
        {mayOpen("Service") &&
          Array.from(byOwner, ([key, horses]) => (
            <ListRow
              key={key}
              icon="file-document-outline"
              iconTint="lilac"
              title={t("report")}
              detail={clients.get(key)?.name ?? horses[0]?.name}
              end={<Icon name="share-variant-outline" />}
              onPress={() => report(horses, clients.get(key))}
            />
          ))}
      </RowGroup>
      <Heading title={t("work")} />
      <VisitHorses
        view={view}
        below={(horse) => (
          <>
            {stop.horses.length === 1 && <Findings stop={stop} horse={horse} />}
            {mayOpen("Service") && <AddRow icon="stethoscope" label={t("add")} onPress={() => setAddingTo(horse.id)} />}
          </>
        )}
      />
      {addingTo && (
        <CatalogSheet
          onClose={() => setAddingTo(undefined)}
          onPick={(itemId) => open("Service", { horseId: addingTo, visitId, itemId })}
        />
      )}
    </VisitFrame>
  );
};
