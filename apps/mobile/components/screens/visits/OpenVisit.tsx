import { unique } from "@equine/domain/common/lists";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { cancelStop, requireAlive } from "@equine/domain/schedule/booking";
import { dueProtocols, fulfils } from "@equine/domain/schedule/protocols/protocols";
import { addHorsesToStop } from "@equine/domain/visits/starting";
import { completeVisit, netOfVisit, usualFees, type VisitSheet } from "@equine/domain/visits/visits";
import { linesOfStop, newEntry, plannedWork, recordWork, stillToDo } from "@equine/domain/visits/visitWork";
import { useRef, useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Heading } from "@/components/commons/Heading";
import { AddRow } from "@/components/commons/lists/AddRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Row } from "@/components/commons/Row";
import { LateNotice } from "@/components/screens/schedule/today/LateNotice";
import { useClinic } from "@/context/clinic";
import { useAction } from "@/hooks/useAction";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useScannedHorse } from "@/hooks/useScannedHorse";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { CatalogSheet } from "./CatalogSheet";
import { listEntryForm, problemWithinEntry } from "./listEntryForm";
import { FeesCard } from "./FeesCard";
import { Findings } from "./Findings";
import { occasionOf, usualMedicines } from "./usualMedicines";
import { VisitFrame } from "./VisitFrame";
import { VisitHorses } from "./VisitHorses";
import type { VisitView } from "./visitView";
import { WorkCard } from "./WorkCard";

const TEXTS = {
  finish: ["Terminar visita", "Finish visit"],
  cancel: ["Anular la cita", "Cancel the appointment"],
  add: ["Añadir servicio", "Add service"],
  apply: ["Guardar y seguir", "Save and carry on"],
  horses: ["Caballos", "Horses"],
  all: ["Todos", "All"],
  none: ["Ninguno", "None"],
  due: ["Les toca", "Due"],
  addHorse: ["Añadir otro caballo", "Add another horse"],
  total: ["Total sin IVA", "Total before VAT"],
} as const;

const AnotherHorse = ({ onPick, onClose }: { onPick(id: string): unknown; onClose(): void }) => (
  <PickerSheet title={useTexts(TEXTS)("addHorse")} {...useRecordOptions("horse")} onPick={onPick} onClose={onClose} />
);

const Sheet = ({ view, initial }: { view: VisitView; initial: VisitSheet }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const clinic = useClinic();
  const { store, viewer } = clinic;
  const { open } = useNavigate();
  const { run } = useAction();
  const today = useToday();
  const { stop, lines, items } = view;
  const { visitId, horses } = stop;
  const [sheet, setSheet] = useState<"service" | "horse">();
  const [chosen, setChosen] = useState(0);
  const finishing = useRef(true);
  const occasion = () => occasionOf(clinic, visitId, stop.visit);
  const form = useRecordForm({
    draft: `visit/${visitId}`,
    initial,
    act: (values) => async (read) =>
      finishing.current
        ? completeVisit(read, stop, values, occasion())
        : recordWork(read, stillToDo(values.services, await linesOfStop(read, stop)), occasion()),
    onSaved: () => finishing.current || carryOn(),
  });
  function carryOn() {
    form.set("services", []);
  }
  const submit = (finish: boolean) => ((finishing.current = finish), form.submit());

  const { services } = form.values;
  const pending = services.flatMap((entry, index) => (stillToDo([entry], lines).length > 0 ? index : []));
  const activeIndex = pending.includes(chosen) ? chosen : pending[0];
  const active = activeIndex === undefined ? undefined : listEntryForm(form, "services", activeIndex);
  const activeItem = items.get(active?.values.itemId ?? "");
  const allIds = horses.map(({ id }) => id);
  const isYard = horses.length > 1;
  const mayRecord = mayWriteEntity(viewer, "serviceLine");
  const net = useRecords(
    (read) => netOfVisit(read, stop, form.values, occasion()),
    [JSON.stringify(form.values)],
    [stop],
  );

  const addService = async (itemId: string) => {
    if (!isYard && allIds[0]) return open("Service", { horseId: allIds[0], visitId, itemId });
    const entry = newEntry(itemId, active?.values.horseIds ?? allIds, await usualMedicines(store, itemId, today));
    form.set("services", [...services, entry]);
    setChosen(services.length);
  };
  const addHorse = async (horseId: string) => {
    requireAlive(await store.get("horse", horseId), "horseId");
    await store.save(addHorsesToStop(stop, [horseId]));
    active?.set("horseIds", unique([...active.values.horseIds, horseId]));
  };
  useScannedHorse(({ id }) => void run(() => addHorse(id)));
  const tickDue = async () => {
    const due = (await dueProtocols(store, today)).filter(({ protocol }) => fulfils(activeItem?.fulfils, protocol));
    active?.set(
      "horseIds",
      allIds.filter((id) => due.some(({ horse }) => horse.id === id)),
    );
  };

  const listed = form.problemAt("services") ?? form.problemAt("fees");
  const problem = listed ? problemWithinEntry(listed) : form.problem;
  const allTicked = allIds.every((id) => active?.values.horseIds.includes(id));
  const addRow = mayRecord && <AddRow icon="stethoscope" label={t("add")} onPress={() => setSheet("service")} />;
  const cards = pending.map((index) => {
    const entry = listEntryForm(form, "services", index);
    const item = items.get(entry.values.itemId);
    const ticking =
      isYard && pending.length > 1 ? { isActive: index === activeIndex, activate: () => setChosen(index) } : undefined;
    return item && <WorkCard key={`${index}/${item.id}`} form={entry} item={item} horses={horses} ticking={ticking} />;
  });
  const footer = (
    <>
      {problem && <Notice tone="alarm" text={words.problemWithField(problem)} />}
      {net !== "0.00" && <Fact label={t("total")} value={net ? words.format.money(net) : "…"} />}
      <Row>
        {pending.length > 0 && <Button grow kind="outline" label={t("apply")} onPress={() => submit(false)} />}
        <Button grow label={t("finish")} onPress={() => submit(true)} />
      </Row>
    </>
  );

  return (
    <VisitFrame stop={stop} footer={footer}>
      <LateNotice visit={stop.visit} />
      {isYard && cards}
      {isYard && addRow}
      {isYard && (
        <Heading title={t("horses")}>
          {active && (
            <Row>
              {Boolean(activeItem?.fulfils?.length) && <Button kind="field" label={t("due")} onPress={tickDue} />}
              <Button
                kind="field"
                label={t(allTicked ? "none" : "all")}
                onPress={() => active.set("horseIds", allTicked ? [] : allIds)}
              />
            </Row>
          )}
        </Heading>
      )}
      <VisitHorses
        view={view}
        ticks={
          isYard && active
            ? { horseIds: active.values.horseIds, onChange: (ids) => active.set("horseIds", ids) }
            : undefined
        }
        below={(horse) => !isYard && <Findings stop={stop} horse={horse} />}
      />
      {!isYard && cards}
      {!isYard && addRow}
      <AddRow icon="horse-variant" label={t("addHorse")} onPress={() => setSheet("horse")} />
      {mayRecord && (
        <FeesCard
          form={form}
          isShared={isYard}
          items={[...items.values()].filter(({ id }) => !lines.some((line) => line.catalogItemId === id))}
        />
      )}
      {lines.length + view.treatments.length === 0 && (
        <MenuAction danger icon="calendar-remove" label={t("cancel")} onPress={() => store.save(cancelStop(stop))} />
      )}
      {sheet === "service" && <CatalogSheet onPick={addService} onClose={() => setSheet(undefined)} />}
      {sheet === "horse" && <AnotherHorse onPick={addHorse} onClose={() => setSheet(undefined)} />}
    </VisitFrame>
  );
};

/** A visit in progress. It starts filled in from the booking, and what is changed on it outlives a killed app. */
export const OpenVisit = ({ view }: { view: VisitView }) => {
  const { clinic, viewer } = useClinic();
  const today = useToday();
  const initial = useRecords(
    async (store): Promise<VisitSheet> => {
      if (!mayWriteEntity(viewer, "serviceLine")) return { services: [], fees: [], sharing: "byOwner" };
      const services = await Promise.all(
        plannedWork(view.stop).map(async (entry) => ({
          ...entry,
          medicines: await usualMedicines(store, entry.itemId, today),
        })),
      );
      return { services, fees: await usualFees(store, clinic, view.stop.visit), sharing: "byOwner" };
    },
    [],
    [view.stop, today],
  );
  return initial ? <Sheet view={view} initial={initial} /> : null;
};
