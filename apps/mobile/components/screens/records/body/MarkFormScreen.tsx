import { type BodyView, VIEWS, zoneName } from "@equine/domain/records/zones";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { PickerField } from "@/components/commons/forms/PickerField";
import { useTexts, useWords } from "@/hooks/useWords";
import { EntryFields } from "../entries/EntryFields";
import { useEntryForm } from "../entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "../entries/WithEntry";
import { anchorOf, ANCHORS, nearestFirst } from "./zoneAnchors";
import { BodyDiagram } from "./BodyDiagram";

const TEXTS = {
  "1": ["1 · Leve", "1 · Mild"],
  "2": ["2 · Moderada", "2 · Moderate"],
  "3": ["3 · Grave", "3 · Severe"],
  nearby: ["Zonas cercanas", "Zones nearby"],
} as const;

const NEIGHBOURS = 5;

interface Place {
  view?: BodyView;
  zone?: string;
}

const MarkForm = ({ place, ...loaded }: Loaded<"bodyMark"> & { place: Place }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { horse, record } = loaded;
  const form = useEntryForm(loaded, {
    variant: `${place.view}/${place.zone}`,
    initial: {
      severity: record?.severity ?? 1,
      zone: record?.zone ?? place.zone ?? "",
      view: record?.view ?? VIEWS.find((view) => view === place.view) ?? "left",
      note: record?.note ?? "",
    },
    fieldsOf: ({ view, zone, severity, note }) => [{ view, zone, severity, note }],
  });
  const { view, zone, severity } = form.values;
  // The chips stay put while one of them is chosen, and move only with a tap on the drawing.
  const [tapped, setTapped] = useState(zone);
  const centre = anchorOf(view, tapped);
  const name = (of: string) => zoneName(of, words.language);
  const pick = (picked: string) => (form.set("zone", picked), setTapped(picked));
  const turn = (to: BodyView) => {
    form.set("view", to);
    if (!anchorOf(to, zone)) pick("");
  };
  return (
    <FormScreen form={form} title={zone ? name(zone) : words.entity("bodyMark")} subtitle={horse.name}>
      <ChoiceField
        form={form}
        name="severity"
        options={([1, 2, 3] as const).map((value) => ({ value, label: t(`${value}`) }))}
      />
      <BodyDiagram view={view} marks={[{ zone, severity }]} onZone={pick} />
      {centre && (
        <Answers
          label={t("nearby")}
          options={nearestFirst(view, centre)
            .slice(0, NEIGHBOURS)
            .map((anchor) => ({ value: anchor.zone, label: name(anchor.zone) }))}
          value={zone}
          onChange={(picked) => form.set("zone", picked)}
        />
      )}
      <PickerField
        form={form}
        name="zone"
        options={ANCHORS[view].map((anchor) => ({ id: anchor.zone, title: name(anchor.zone) }))}
      />
      <Answers
        label={words.field("view")}
        options={VIEWS.map((value) => ({ value, label: words.value(value) }))}
        value={view}
        onChange={turn}
      />
      <EntryFields form={form} />
    </FormScreen>
  );
};

export const MarkFormScreen = ({ view, zone, ...params }: EntryParams & Place) => (
  <WithEntry entity="bodyMark" {...params}>
    {(loaded) => <MarkForm {...loaded} place={{ view, zone }} />}
  </WithEntry>
);
