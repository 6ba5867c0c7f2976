import { recordsOf } from "@equine/domain/billing/agency/records";
import { findInvoice } from "@equine/domain/billing/queries";
import { countryOf, hasListedCountry } from "@equine/domain/common/countries";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { billingCalls } from "@/api/billingCalls";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  what: [
    "El resumen de esta factura para Hacienda, encadenado con el anterior. Solo se envía si activas VERI*FACTU.",
    "This invoice's summary for the tax agency, chained to the one before. It is sent only if you turn VERI*FACTU on.",
  ],
  fix: ["Cómo corregirlo", "How to put it right"],
  fixHint: [
    "Si el nombre o el NIF del cliente están mal, o cualquier otro dato de la factura, anúlala, corrígelo y emite otra. Si están bien, envía la subsanación.",
    "If the client's name or tax id is wrong, or anything else on the invoice, cancel it, correct that and issue another. If they are right, send the amendment.",
  ],
  amend: ["Enviar la subsanación", "Send the amendment"],
  annul: ["Retirarla de Hacienda", "Withdraw it from the agency"],
  annulHint: [
    "Solo si esta factura nunca debió existir, como una de prueba. Se anulan su registro y los de sus rectificativas. Los números siguen usados.",
    "Only if this invoice should never have existed, such as a trial. Its record and those of its correctives are annulled. The numbers stay used.",
  ],
} as const;

const HASH_SHOWN = 16;

type Invoice = Stored<"invoice">;

const Amendment = ({ invoice: { id, customer } }: { invoice: Invoice }) => {
  const t = useTexts(TEXTS);
  const { caller, syncNow } = useClinic();
  const form = useForm({ country: "", unlisted: false }, ({ country, unlisted }) =>
    billingCalls.amend(caller, id, { country: country || undefined, unlisted }).then(syncNow),
  );
  return (
    <>
      <Heading title={t("fix")} />
      <Text variant="caption">{t("fixHint")}</Text>
      {customer.taxId && !hasListedCountry(customer) && <TextField form={form} name="country" kind="code" />}
      {customer.taxId && countryOf(customer) === "ES" && <TickField form={form} name="unlisted" />}
      <SubmitButton form={form} label={t("amend")} />
    </>
  );
};

const Records = ({ invoice }: { invoice: Invoice }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { caller, viewer, syncNow } = useClinic();
  const records = useRecords((read) => recordsOf(read, invoice), [invoice.id], [invoice]);
  const last = records?.at(-1);
  const isFaulty = last?.delivery === "refused" || last?.delivery === "acceptedWithErrors";
  const mayAnnul = isFaulty || (last?.delivery === "accepted" && last.kind !== "anulacion");
  return (
    <Screen title={words.entity("taxRecord")} subtitle={dotted(invoice.number, invoice.customer.name)}>
      <Notice text={t("what")} />
      <RowGroup>
        {records?.map(({ id, kind, delivery, generatedAt, hash, agencyReply = {} }) => (
          <ListRow
            key={id}
            title={dotted(words.value(kind), words.value(delivery))}
            detail={dotted(
              words.format.day(generatedAt.slice(0, 10)),
              agencyReply.code,
              agencyReply.text,
              agencyReply.receipt,
            )}
          >
            <Text variant="tiny" colour="muted">{`${words.field("hash")} ${hash.slice(0, HASH_SHOWN)}…`}</Text>
          </ListRow>
        ))}
      </RowGroup>
      {isFaulty && last.kind !== "anulacion" && <Amendment invoice={invoice} />}
      {mayAnnul && invoice.status === "cancelled" && viewer.role === "vet" && (
        <MenuAction
          danger
          icon="close-circle-outline"
          label={t("annul")}
          consequence={t("annulHint")}
          onPress={() => billingCalls.annul(caller, invoice.id).then(syncNow)}
        />
      )}
    </Screen>
  );
};

export const TaxRecordScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => (
  <WithRecord closesIfGone id={invoiceId} query={(read, id) => findInvoice(read, clientId, id)} keys={[clientId]}>
    {(invoice) => invoice && <Records invoice={invoice} />}
  </WithRecord>
);
