import { answerOffer, offeredWork } from "@equine/domain/billing/charges/soldWork";
import { lineNet } from "@equine/domain/billing/totals";
import { byId, unique } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import type { Payer } from "@equine/domain/directory/ownership";
import { dotted } from "@equine/domain/language/formats";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Fact } from "@/components/commons/Fact";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  question: ["¿Quién paga este trabajo?", "Who pays for this work?"],
  why: [
    "Está sin facturar y no consta a cargo de {{owners}}, de quien era el caballo ese día.",
    "It is unbilled, and is not charged to {{owners}}, whose horse it was that day.",
  ],
  pass: ["Cobrárselo a {{owners}}", "Charge it to {{owners}}"],
  leave: ["Dejarlo como está", "Leave it as it is"],
  passed: ["Ahora está a cargo de {{owners}}.", "It is now charged to {{owners}}."],
  left: ["Se queda como estaba.", "It stays as it was."],
} as const;

/** Asks who pays for a horse's unbilled work, once a sale has changed who owned it on those days. */
export const SoldWorkOffer = ({ horseId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { store, clinic } = useClinic();
  const found = useRecords(
    async (read) => ({
      work: (await offeredWork(read, clinic.timeZone)).find(({ horse }) => horse.id === horseId)?.work,
      clients: byId(await read.list("client")),
    }),
    [horseId],
  );
  if (!found?.work) return null;
  const { work, clients } = found;
  const namesOf = (payers: readonly Payer[]) =>
    unique(payers.map(({ clientId }) => clients.get(clientId)?.name)).join(", ");
  const owners = namesOf(work.flatMap((each) => each.owners));
  const answer = async (passesOn: boolean) => {
    const { writes, undo } = answerOffer(work, passesOn);
    await store.save(writes);
    showDone(t(passesOn ? "passed" : "left", { owners }), () => store.save(undo));
  };
  return (
    <Card tint="butter">
      <Text variant="strong">{t("question")}</Text>
      <Text variant="caption">{t("why", { owners })}</Text>
      {work.map(({ line }) => (
        <Fact
          key={line.id}
          label={dotted(line.name, format.day(dayOf(line.at, clinic.timeZone)), namesOf(line.payers))}
          value={format.money(lineNet(line))}
        />
      ))}
      <Button label={t("pass", { owners })} onPress={() => answer(true)} />
      <Button kind="plain" label={t("leave")} onPress={() => answer(false)} />
    </Card>
  );
};
