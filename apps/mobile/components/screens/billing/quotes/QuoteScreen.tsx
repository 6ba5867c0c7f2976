import { shownQuoteLines } from "@equine/domain/billing/papers/clientPapers";
import { findQuote } from "@equine/domain/billing/queries";
import { advancesOfQuote, quoteInvoicePreview } from "@equine/domain/billing/quotes/quoteMoney";
import { bookingOf, convertQuote, quoteReference } from "@equine/domain/billing/quotes/quotes";
import { newId } from "@equine/domain/common/ids";
import { wallClock } from "@equine/domain/common/time";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { update } from "@equine/domain/model/writes";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { Screen } from "@/components/commons/layout/Screen";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Notice } from "@/components/commons/Notice";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useDelete } from "@/hooks/useDelete";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { BillRow } from "../invoices/BillRow";
import { CreditNotice } from "../invoices/CreditNotice";
import { FiscalForm } from "../invoices/FiscalForm";
import { InvoiceLines } from "../invoices/InvoiceLines";
import { useClientPaper } from "../useClientPaper";
import { BookQuoteSheet } from "./BookQuoteSheet";
import { QUOTE_STATUSES } from "./QuoteRow";

const TEXTS = {
  send: ["Enviar", "Send"],
  sendHint: [
    "Al enviarlo ya no se puede cambiar. El cliente lo verá en su app, si la usa; si no, comparte el PDF.",
    "Once sent it cannot change. The client sees it in their app, if they use it; if not, share the PDF.",
  ],
  edit: ["Editar", "Edit"],
  approve: ["Aprobar", "Approve"],
  reject: ["Rechazar", "Reject"],
  rejectHint: ["No se puede deshacer.", "This cannot be undone."],
  book: ["Citar", "Book"],
  booked: [
    "Visita el {{day}} a las {{time}}. Empezará con estos servicios.",
    "Visit on {{day}} at {{time}}. It starts with these services.",
  ],
  worked: [
    "Sus servicios ya están anotados como trabajo hecho. Se facturarán tal como estén ahora.",
    "Its services are recorded as work done. They are invoiced as they stand now.",
  ],
  convert: ["Facturar", "Invoice"],
  advance: ["Cobrar un anticipo", "Take an advance"],
  advances: ["Anticipos", "Advances"],
  today: ["Su factura, a día de hoy", "Its invoice, as of today"],
  saveDetails: ["Guardar los datos", "Save the details"],
  seeInvoice: ["Ver la factura", "See the invoice"],
  copy: ["Hacer una copia", "Make a copy"],
  removed: ["Borrador eliminado.", "Draft deleted."],
  delete: ["Borrar el borrador", "Delete the draft"],
} as const;

const TONES = { draft: "info", sent: "watch", approved: "good", rejected: "alarm", invoiced: "dark" } as const;

const QuoteDetail = ({ quote }: { quote: Stored<"quote"> }) => {
  const t = useTexts(TEXTS);
  const statusName = useTexts(QUOTE_STATUSES);
  const words = useWords();
  const { store, viewer, clinic } = useClinic();
  const { open } = useNavigate();
  const deleteRecord = useDelete();
  const isStaff = useMayOpen()("QuoteForm");
  const { id: quoteId, clientId, status, invoiceId, workedAt } = quote;
  const share = useClientPaper(clientId);
  const [isBooking, setBooking] = useState(false);
  const today = useToday();
  const shown = useRecords(
    async (read) => ({
      name: (await read.get("client", clientId))?.name ?? "",
      lines: await shownQuoteLines(read, quote),
      booking: await bookingOf(read, quote),
      advances: await advancesOfQuote(read, quote),
      preview: isStaff && quote.status === "approved" ? await quoteInvoicePreview(read, quote, today) : undefined,
    }),
    [JSON.stringify(quote)],
    [isStaff, today],
  );
  const mark = (next: typeof status) => store.save([update("quote", quote, { status: next })]);
  async function convert() {
    const id = newId();
    await store.save((read) => convertQuote(read, quote, id, rightNow()));
    open("Invoice", { clientId, invoiceId: id });
  }

  const mayBook = !shown?.booking && !workedAt && mayWriteEntity(viewer, "appointment");
  const actions = {
    draft: (
      <>
        <Button grow kind="outline" label={t("edit")} onPress={() => open("QuoteForm", { clientId, quoteId })} />
        <Button grow icon="send-outline" label={t("send")} onPress={() => mark("sent")} />
      </>
    ),
    sent: <Button grow icon="thumb-up-outline" label={t("approve")} onPress={() => mark("approved")} />,
    approved: isStaff && (
      <>
        {mayBook && (
          <Button grow kind="outline" icon="calendar-plus" label={t("book")} onPress={() => setBooking(true)} />
        )}
        <Button grow icon="file-document-outline" label={t("convert")} onPress={convert} />
      </>
    ),
    rejected: false,
    invoiced: invoiceId && (
      <Button grow label={t("seeInvoice")} onPress={() => open("Invoice", { clientId, invoiceId })} />
    ),
  }[status];
  const preview = shown?.preview;
  const when = shown?.booking && wallClock(shown.booking.start, clinic.timeZone);

  return (
    <Screen
      title={words.entity("quote")}
      subtitle={dotted(quoteReference(quote), words.format.day(wallClock(quote.at, clinic.timeZone).day))}
      actions={
        <Button iconOnly kind="plain" icon="tray-arrow-up" label="PDF" onPress={() => share("quote", quoteId)} />
      }
      footer={actions && <Row>{actions}</Row>}
    >
      {status === "draft" && <Notice text={t("sendHint")} />}
      {status === "approved" && workedAt && <Notice text={t("worked")} />}
      {status === "approved" && !workedAt && when && (
        <Notice tone="good" text={t("booked", { day: words.format.day(when.day), time: when.time })} />
      )}
      {preview && <CreditNotice takenBack={preview.takenBack} fromCredit={preview.fromCredit} />}
      {preview?.client && preview.problem && (
        <Card>
          <FiscalForm client={preview.client} problem={preview.problem} label={t("saveDetails")} />
        </Card>
      )}
      {shown && (
        <Card>
          <Heading title={shown.name}>
            <Pill tone={TONES[status]} label={statusName(status)} />
          </Heading>
          <InvoiceLines lines={shown.lines} terms={quote.terms} />
          {quote.note && <Text>{quote.note}</Text>}
        </Card>
      )}
      {preview?.differs && (
        <Card>
          <Text variant="heading">{t("today")}</Text>
          <InvoiceLines lines={preview.lines} terms={preview.terms} amounts={preview.amounts} />
        </Card>
      )}
      <RowGroup title={t("advances")}>
        {shown?.advances.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </RowGroup>

      {status === "approved" && isStaff && (
        <MenuAction icon="cash" label={t("advance")} onPress={() => open("LumpSum", { clientId, quoteId })} />
      )}
      {(status === "sent" || (status === "approved" && isStaff)) && (
        <MenuAction
          danger
          icon="thumb-down-outline"
          label={t("reject")}
          consequence={t("rejectHint")}
          onPress={() => mark("rejected")}
        />
      )}
      {status === "draft" ? (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("delete")}
          onPress={() => deleteRecord("quote", quote, t("removed"))}
        />
      ) : (
        isStaff && (
          <MenuAction icon="content-copy" label={t("copy")} onPress={() => open("QuoteForm", { clientId, quoteId })} />
        )
      )}
      {isBooking && <BookQuoteSheet quote={quote} onClose={() => setBooking(false)} />}
    </Screen>
  );
};

export const QuoteScreen = ({ clientId, quoteId }: { clientId: string; quoteId: string }) => (
  <WithRecord closesIfGone id={quoteId} query={(read, id) => findQuote(read, clientId, id)} keys={[clientId]}>
    {(quote) => quote && <QuoteDetail quote={quote} />}
  </WithRecord>
);
