import { byPayer, draftInvoice } from "@equine/domain/billing/drafts";
import { chargesOfLine } from "@equine/domain/billing/serviceLines";
import { groupBy } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import { dayOf } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/model/access";
import type { Stored } from "@equine/domain/model/entities";
import { agendaGroup } from "@equine/domain/model/groups";
import { visitReport } from "@equine/domain/schedule/visitPapers";
import { bookRecheck, horsesSeen, linesOfStop } from "@equine/domain/schedule/visits";
import { useState } from "react";
import { AddRow } from "@/components/commons/AddRow";
import { Button } from "@/components/commons/Button";
import { Chip } from "@/components/commons/Chip";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/ListRow";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { sharePaper } from "@/services/papers";
import { showDone } from "@/services/toasts";
import { ChargesToInvoice } from "../billing/ChargesToInvoice";
import { CatalogSheet } from "./CatalogSheet";
import { EmergencyPanel } from "./EmergencyPanel";
import { useReschedule } from "./useReschedule";
import { VisitFrame } from "./VisitFrame";
import { VisitHorses } from "./VisitHorses";
import type { VisitView } from "./visitView";

const TEXTS = {
  invoiceAll: ["Facturar a los {{count}} clientes · {{total}}", "Invoice all {{count}} clients · {{total}}"],
  recheck: ["Volver a ver en", "Recheck in"],
  days: ["{{count}} días", "{{count}} days"],
  booked: ["Revisión: {{when}}.", "Recheck: {{when}}."],
  report: ["Informe de la visita", "Visit report"],
  work: ["Trabajo realizado", "Work done"],
  add: ["Añadir servicio", "Add service"],
} as const;

const RECHECK_DAYS = [2, 7, 14, 30];

/** What each owner owes, and what may follow a visit: the invoice, a recheck and a report. */
export const FinishedVisit = ({ view }: { view: VisitView }) => {
  const t = useTexts(TEXTS);
  const { format, language } = useWords();
  const { store, clinic, viewer, transport } = useClinic();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { describe } = useReschedule();
  const today = useToday();
  const { stop, lines, clients } = view;
  const { visitId } = stop;
  const [addingTo, setAddingTo] = useState<string>();
  const charges =
    useRecords(async (read) => {
      const current = await linesOfStop(read, stop);
      return (await Promise.all(current.map((line) => chargesOfLine(read, line)))).flat();
    }) ?? [];
  const owing = byPayer(charges.filter(({ invoiceId }) => !invoiceId));
  const seen = horsesSeen(stop, lines, []);

  // One at a time, so that a client whose tax details are missing holds up nobody else's invoice.
  const invoiceAll = async () => {
    const results = await Promise.allSettled(
      owing.map(({ clientId, charges: owed }) => store.save([draftInvoice(clientId, owed)])),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  };
  const recheck = async (days: number) => {
    const { assigneeId } = stop.appointments[0];
    const { start, writes } = await bookRecheck(store, clinic, { horseIds: seen, today, days, assigneeId });
    await store.save(writes);
    showDone(t("booked", { when: describe(start) }), () =>
      store.save(
        writes.map(({ entity, payload }) => ({
          entity,
          op: "delete",
          payload: { id: payload.id },
          group: agendaGroup(start),
        })),
      ),
    );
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
    stop.horses.filter(({ id }) => seen.includes(id)),
    ({ id, clientId }) => clientId ?? id,
  );
  return (
    <VisitFrame stop={stop} footer={footer}>
      <ChargesToInvoice charges={charges} />
      <Heading title={t("recheck")} />
      <Row>
        {RECHECK_DAYS.map((count) => (
          <Chip key={count} grow label={t("days", { count })} onPress={() => recheck(count)} />
        ))}
      </Row>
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
      <Heading title={t("work")} />
      <VisitHorses
        view={view}
        below={(horse) => (
          <>
            {stop.visit?.isEmergency && <EmergencyPanel stop={stop} horse={horse} />}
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
