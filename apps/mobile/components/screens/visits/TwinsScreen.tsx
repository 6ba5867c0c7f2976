import { keepBothServices, unsettledTwins } from "@equine/domain/billing/charges/twins";
import { grossOf } from "@equine/domain/billing/totals";
import { dosesOfService } from "@equine/domain/kit/giving/dose";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { restore } from "@equine/domain/model/writes";
import { undoService } from "@equine/domain/visits/correcting";
import { Fragment } from "react";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { useSignature } from "@/components/screens/records/entries/useSignature";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["¿Anotado dos veces?", "Recorded twice?"],
  about: [
    "Dos dispositivos anotaron el mismo servicio sin verse. El segundo no se factura hasta que decidas.",
    "Two devices recorded the same service without seeing each other. The second is not invoiced until you decide.",
  ],
  once: ["Se hizo una vez", "It was done once"],
  twice: ["Se hizo dos veces", "It was done twice"],
  removed: ["Quitado el segundo, con sus medicamentos.", "The second is removed, with its medicines."],
  kept: ["Se cobrarán los dos.", "Both will be charged."],
  none: ["No queda ningún servicio por aclarar.", "No service is left to settle."],
} as const;

const RecordedRow = ({ line }: { line: Stored<"serviceLine"> }) => {
  const { format } = useWords();
  const { open } = useNavigate();
  const signature = useSignature();
  const doses = useRecords((read) => dosesOfService(read, line), [line.id], [line]) ?? [];
  return (
    <ListRow
      title={signature(line.at, line.authorId)}
      detail={dotted(...doses.map(({ drug, dose }) => `${drug} ${dose}`), line.note)}
      amount={format.money(grossOf([line]))}
      onPress={() => open("Service", { horseId: line.horseId, lineId: line.id })}
    />
  );
};

export const TwinsScreen = () => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const pairs = useRecords(unsettledTwins);
  const removeCopy = async (twin: Stored<"serviceLine">) => {
    await store.save(undoService(twin));
    showDone(t("removed"), () => store.save([restore("serviceLine", twin)]));
  };
  const keepBoth = async (twin: Stored<"serviceLine">) => {
    await store.save(keepBothServices(twin));
    showDone(t("kept"));
  };
  return (
    <Screen width="form" title={t("title")}>
      {pairs?.length === 0 ? <EmptyState hint={t("none")} /> : <Text variant="caption">{t("about")}</Text>}
      {pairs?.map(({ twin, first, horse }) => (
        <Fragment key={twin.id}>
          <RowGroup title={dotted(horse.name, twin.name)}>
            <RecordedRow line={first} />
            <RecordedRow line={twin} />
          </RowGroup>
          <Row>
            <Button grow kind="outline" label={t("twice")} onPress={() => keepBoth(twin)} />
            <Button grow label={t("once")} onPress={() => removeCopy(twin)} />
          </Row>
        </Fragment>
      ))}
    </Screen>
  );
};
