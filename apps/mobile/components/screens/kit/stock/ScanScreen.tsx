import type { Problem } from "@equine/domain/common/refusal";
import { productOfCode } from "@equine/domain/kit/stock/receiving";
import { otherReadingOf, readPackCode } from "@equine/domain/kit/stock/scanning";
import { problemOf } from "@equine/sync/reporting";
import { useRef, useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { haptic } from "@/services/haptics";
import { useKitWording } from "../kitWording";
import { PackCamera } from "./PackCamera";
import { type Delivery, type Pack, ReceiveForm } from "./ReceiveForm";

const TEXTS = {
  title: ["Escanear medicamento", "Scan a pack"],
  byHand: ["Escribir a mano", "Enter by hand"],
  added_one: ["Guardado. Puedes escanear el siguiente.", "Saved. You can scan the next one."],
  added_other: [
    "{{count}} entradas guardadas. Puedes escanear la siguiente.",
    "{{count}} saved. You can scan the next one.",
  ],
  twoReadings: [
    "Este código se puede leer de dos formas. Mira la caja y elige la que lleva impresa.",
    "This code can be read in two ways. Look at the box and choose the one printed on it.",
  ],
  again: ["Otro envase igual", "Another of the same"],
  done: ["Terminar", "Finish"],
} as const;

export const ScanScreen = ({ productId }: { productId?: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { back } = useNavigate();
  const today = useToday();
  const [pack, setPack] = useState<Pack | undefined>(productId ? { productId } : undefined);
  const [problem, setProblem] = useState<Problem>();
  const [saved, setSaved] = useState<{ count: number; delivery?: Delivery; pack?: Pack }>({ count: 0 });
  const [readings, setReadings] = useState<Pack[]>();
  const wording = useKitWording();
  const lastCode = useRef("");

  const read = async (code: string) => {
    // The pack that was just saved is usually still in view.
    if (code === lastCode.current) return;
    lastCode.current = code;
    haptic("scan");
    const scanned = readPackCode(code, today);
    const { gtin, ppn, batch, expiry, unread } = scanned;
    const key = gtin ?? ppn ?? "";
    const found = { gtin: key, batch, expiry, unread, productId: (await productOfCode(store, key))?.id };
    const other = otherReadingOf(scanned, today);
    if (other) setReadings([{ ...found, ...other }, found]);
    else setPack(found);
    setProblem(undefined);
  };
  const onSaved = (delivery: Delivery, again: Pack) => {
    if (productId) return back();
    setSaved({ count: saved.count + 1, delivery, pack: again });
    setPack(undefined);
    setReadings(undefined);
  };
  if (pack) return <ReceiveForm pack={pack} delivery={saved.delivery} onSaved={onSaved} />;

  const footer = (
    <>
      <Button kind="outline" icon="keyboard-outline" label={t("byHand")} onPress={() => setPack({})} />
      {saved.count > 0 && <Button label={t("done")} onPress={back} />}
    </>
  );
  return (
    <Screen title={t("title")} footer={footer}>
      <PackCamera
        onCode={(code) => void read(code).catch((error: unknown) => setProblem(problemOf(error, "scanning a pack")))}
      />
      {readings && <Notice tone="watch" text={t("twoReadings")} />}
      {readings?.map((reading) => (
        <Button
          key={reading.batch}
          kind="outline"
          label={wording.batch({ batch: reading.batch, expiry: reading.expiry })}
          onPress={() => setPack(reading)}
        />
      ))}
      {problem && <Notice tone="alarm" text={words.problem(problem)} />}
      {saved.count > 0 && <Notice tone="good" text={t("added", { count: saved.count })} />}
      {saved.pack && <Button kind="plain" icon="plus" label={t("again")} onPress={() => setPack(saved.pack)} />}
    </Screen>
  );
};
