import { dotted } from "@equine/domain/language/formats";
import { hourChecksOf } from "@equine/domain/reproduction/foals/firstHours";
import { foalRecordsOf, GOOD_COLOSTRUM_BRIX, iggVerdict, liveFoalsOf } from "@equine/domain/reproduction/foals/foals";
import { findBreedingEvent } from "@equine/domain/reproduction/queries";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { HorseCard } from "@/components/screens/directory/HorseCard";
import { useRings } from "@/components/screens/history/useRings";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { BreedingPapers } from "../entries/BreedingActions";
import { useBreedingWords } from "../useBreeding";
import { HourRow } from "./HourRow";

const TEXTS = {
  born: ["Parto anotado", "Foaling recorded"],
  bornHint: ["El potro ya tiene ficha, prevención y citas.", "The foal has its record, preventive care and bookings."],
  firstHours: ["Las primeras horas", "The first hours"],
  incomplete: ["Placenta incompleta: trátala como retenida.", "Placenta incomplete: treat it as retained."],
  poorColostrum: ["Calostro pobre: {{brix}} % Brix.", "Poor colostrum: {{brix}}% Brix."],
  sayOutcome: ["Anotar cómo fue", "Record how it went"],
  edit: ["Anotar IgG o corregir", "Add IgG or correct"],
} as const;

const IGG_TONES = { iggAdequate: "good", iggPartial: "watch", iggFailure: "alarm" } as const;

export const BirthScreen = ({ horseId, eventId }: { horseId: string; eventId: string }) => {
  const t = useTexts(TEXTS);
  const { format, field, value } = useWords();
  const breeding = useBreedingWords();
  const { open } = useNavigate();
  const ringOf = useRings();
  const found = useRecords(
    async (read) => {
      const event = await findBreedingEvent(read, horseId, eventId);
      return { event, mare: await read.get("horse", horseId), foals: event ? await foalRecordsOf(read, event) : [] };
    },
    [horseId, eventId],
  );
  if (!found?.event) return <Missing loaded={found} />;
  const { event, mare, foals } = found;
  const heading = { title: mare?.name, subtitle: dotted(breeding.kind(event), breeding.when(event.at)) };
  if (event.enteredInError) {
    return (
      <Screen {...heading}>
        <Notice text={field("enteredInError")} />
      </Screen>
    );
  }
  const { brix, placentaIncomplete } = event.birth ?? {};
  const edit = (
    <Button
      label={t(event.birth ? "edit" : "sayOutcome")}
      onPress={() => open("BreedingEntry", { horseId, kind: "foaling", eventId })}
    />
  );
  return (
    <Screen {...heading} footer={edit}>
      {event.birth && foals.length > 0 ? (
        <EmptyState picture="success" title={t("born")} hint={t("bornHint")} />
      ) : (
        <Notice text={breeding.findings(event)} />
      )}
      {foals.map((foal) => (
        <HorseCard key={foal.id} horse={foal} ring={ringOf(foal)} />
      ))}
      {liveFoalsOf(event).map(
        ({ id, igg }) =>
          igg !== undefined && <Notice key={id} tone={IGG_TONES[iggVerdict(igg)]} text={breeding.igg(igg)} />,
      )}
      {placentaIncomplete && <Notice tone="alarm" text={t("incomplete")} />}
      {brix !== undefined && brix < GOOD_COLOSTRUM_BRIX && (
        <Notice tone="watch" text={t("poorColostrum", { brix: format.number(brix) })} />
      )}
      <RowGroup title={t("firstHours")}>
        {hourChecksOf(event).map((check) => (
          <HourRow key={check.check} foaling={event} {...check} />
        ))}
      </RowGroup>
      <BreedingPapers
        papers={[[value("foaling_cert"), ["DocumentForm", { horseId, template: "foaling_cert", refId: eventId }]]]}
      />
    </Screen>
  );
};
