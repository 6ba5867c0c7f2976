import { addMinutes, MINUTE_MS } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { horseGroup } from "@equine/domain/model/groups";
import { update } from "@equine/domain/model/writes";
import type { ReproEvent } from "@equine/domain/reproduction/cycles";
import { HOUR_CHECKS } from "@equine/domain/reproduction/details";
import { GOOD_COLOSTRUM_BRIX, iggVerdict, liveFoalsOf } from "@equine/domain/reproduction/foals";
import type { HourCheck } from "@equine/domain/reproduction/plan";
import { Button } from "@/components/commons/Button";
import { Chip } from "@/components/commons/Chip";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/ListRow";
import { Missing } from "@/components/commons/Missing";
import { Notice } from "@/components/commons/Notice";
import { Screen } from "@/components/commons/Screen";
import { HorseCard } from "@/components/screens/records/HorseCard";
import { useRings } from "@/components/screens/records/useRings";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { rightNow } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { ActionChips } from "./ActionChips";
import { useBreedingWords } from "./useBreeding";

const TEXTS = {
  born: ["Parto anotado", "Foaling recorded"],
  bornHint: ["El potro ya tiene ficha, pautas y citas.", "The foal has its record, protocols and bookings."],
  firstHours: ["Las primeras horas", "The first hours"],
  by: ["Antes de: {{when}}", "By: {{when}}"],
  took: ["A los {{minutes}} min", "After {{minutes}} min"],
  now: ["Ya", "Done"],
  late_stood: ["No consta que se haya levantado: examínalo", "Not recorded as standing: examine the foal"],
  late_suckled: [
    "No consta que haya mamado: valora dar calostro",
    "Not recorded as suckling: consider giving colostrum",
  ],
  late_placenta: ["No consta la expulsión: trátala como retenida", "Not recorded as passed: treat it as retained"],
  unrecorded: ["Sin anotar", "Not recorded"],
  incomplete: ["Placenta incompleta: trátala como retenida.", "Placenta incomplete: treat it as retained."],
  poorColostrum: ["Calostro pobre: {{brix}} % Brix.", "Poor colostrum: {{brix}}% Brix."],
  edit: ["Anotar IgG o corregir", "Add IgG or correct"],
} as const;

const IGG_TONES = { iggAdequate: "good", iggPartial: "watch", iggFailure: "alarm" } as const;
const WATCH_MINUTES = 24 * 60;

const HourRow = ({ event, check }: { event: ReproEvent; check: HourCheck }) => {
  const t = useTexts(TEXTS);
  const words = useBreedingWords();
  const { store } = useClinic();
  const minutes = event.birth?.[check];
  const limit = 60 * (HOUR_CHECKS.indexOf(check) + 1);
  const elapsed = () => Math.max(0, Math.round((Date.parse(rightNow()) - Date.parse(event.at)) / MINUTE_MS));
  const row = { title: words.t(check), icon: "timer-outline" } as const;
  if (minutes !== undefined) {
    return (
      <ListRow {...row} icon="check" iconTint={minutes > limit ? "butter" : "mint"} detail={t("took", { minutes })} />
    );
  }
  if (elapsed() > WATCH_MINUTES) return <ListRow {...row} detail={t("unrecorded")} />;
  const isLate = elapsed() > limit;
  const tick = () =>
    store.save(async (read) => {
      const current = await read.get("reproEvent", event.id, horseGroup(event.mareId ?? ""));
      return current?.birth ? [update("reproEvent", current, { birth: { ...current.birth, [check]: elapsed() } })] : [];
    });
  return (
    <ListRow
      {...row}
      tint={isLate ? "alarm-wash" : "white"}
      detail={isLate ? t(`late_${check}`) : t("by", { when: words.when(addMinutes(event.at, limit)) })}
      end={<Chip label={t("now")} name={`${row.title}: ${t("now")}`} onPress={tick} />}
    />
  );
};

export const BirthScreen = ({ horseId, eventId }: { horseId: string; eventId: string }) => {
  const t = useTexts(TEXTS);
  const { format, field, value } = useWords();
  const words = useBreedingWords();
  const { open } = useNavigate();
  const ringOf = useRings();
  const found = useRecords(
    async (read) => {
      const event = await read.get("reproEvent", eventId, horseGroup(horseId));
      const foals = await Promise.all((event ? liveFoalsOf(event) : []).map(({ id }) => read.get("horse", id)));
      return { event, mare: await read.get("horse", horseId), foals: foals.filter((foal) => foal !== undefined) };
    },
    [horseId, eventId],
  );
  if (!found?.event?.birth) return <Missing loaded={found} />;
  const { event, mare, foals } = found;
  const heading = { title: mare?.name, subtitle: dotted(words.kind(event), words.when(event.at)) };
  if (event.enteredInError) {
    return (
      <Screen {...heading}>
        <Notice text={field("enteredInError")} />
      </Screen>
    );
  }
  const { brix, placentaIncomplete } = found.event.birth;
  const edit = (
    <Button label={t("edit")} onPress={() => open("BreedingEntry", { horseId, kind: "foaling", eventId })} />
  );
  return (
    <Screen {...heading} footer={edit}>
      {foals.length > 0 ? (
        <EmptyState title={t("born")} hint={t("bornHint")} />
      ) : (
        <Notice text={words.findings(event)} />
      )}
      {foals.map((foal) => (
        <HorseCard key={foal.id} horse={foal} ring={ringOf(foal)} />
      ))}
      {liveFoalsOf(event).map(
        ({ id, igg }) =>
          igg !== undefined && (
            <Notice key={id} tone={IGG_TONES[iggVerdict(igg)]} text={`${words.t(iggVerdict(igg))} (${igg} mg/dL)`} />
          ),
      )}
      {placentaIncomplete && <Notice tone="alarm" text={t("incomplete")} />}
      {brix !== undefined && brix < GOOD_COLOSTRUM_BRIX && (
        <Notice tone="watch" text={t("poorColostrum", { brix: format.number(brix) })} />
      )}
      <Heading title={t("firstHours")} />
      {HOUR_CHECKS.filter((check) => foals.length > 0 || check === "placenta").map((check) => (
        <HourRow key={check} event={event} check={check} />
      ))}
      <ActionChips
        actions={[[value("foaling_cert"), ["DocumentForm", { horseId, template: "foaling_cert", refId: eventId }]]]}
      />
    </Screen>
  );
};
