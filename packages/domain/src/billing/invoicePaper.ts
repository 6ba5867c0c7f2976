import { groupBy } from "../common/lists";
import { subtractMoney } from "../common/money";
import { type Block, letterheadOf, type Paper } from "../documents/paper";
import { dotted, formats } from "../language/formats";
import { inLanguage, say } from "../language/phrases";
import { vocabulary } from "../language/vocabulary";
import type { Stored } from "../model/entities";

const PHRASES = {
  issued: ["Fecha de emisión", "Date of issue"],
  customer: ["Cliente", "Customer"],
  taxId: ["NIF", "Tax id"],
  date: ["Fecha", "Date"],
  item: ["Concepto", "Item"],
  qty: ["Cant.", "Qty"],
  price: ["Precio", "Price"],
  vat: ["IVA", "VAT"],
  amount: ["Importe", "Amount"],
  discount: ["descuento", "discount"],
  share: ["su parte:", "your share:"],
  base: ["Base imponible", "Taxable amount"],
  on: ["sobre", "on"],
  total: ["Total", "Total"],
  paid: ["Pagado", "Paid"],
  owed: ["Pendiente de pago", "Left to pay"],
  howToPay: ["Cómo pagar", "How to pay"],
  transferTo: ["Por transferencia a", "By transfer to"],
  reference: ["con el concepto", "with the reference"],
  hash: ["Huella", "Hash"],
} as const;

export function invoicePaper(invoice: Stored<"invoice">, clinic: Stored<"clinic">): Paper {
  const { language, customer, total, paid } = invoice;
  const words = inLanguage(PHRASES, language);
  const format = formats(language);
  const owed = subtractMoney(total, paid);

  const sections = Array.from(groupBy(invoice.lines, ({ horseId }) => horseId).values(), (lines) => ({
    heading: lines[0]?.horseName,
    rows: lines.map((line) => [
      format.day(line.date),
      dotted(
        line.name,
        line.discount && `${words.discount} ${format.percent(line.discount)}`,
        line.percent !== 100 && `${words.share} ${format.number(line.percent)}\u00a0%`,
      ),
      format.number(line.qty),
      format.money(line.unitPrice),
      format.percent(line.vatRate),
      format.money(line.net),
    ]),
  }));

  const howToPay: Block[] =
    clinic.iban && owed !== "0.00"
      ? [
          { type: "heading", text: words.howToPay },
          {
            type: "paragraph",
            text: `${words.transferTo} ${format.iban(clinic.iban)}, ${words.reference} ${invoice.number}.`,
          },
        ]
      : [];

  return {
    language,
    letterhead: letterheadOf({ ...clinic, ...invoice.issuer }, language),
    title: say(vocabulary.value[invoice.kind], language),
    reference: invoice.number,
    footnote: `${words.hash} ${invoice.hashChain}`,
    blocks: [
      {
        type: "facts",
        facts: [
          {
            label: words.customer,
            lines: [customer.name, customer.taxId && `${words.taxId} ${customer.taxId}`, customer.address],
          },
          { label: words.issued, lines: [format.day(invoice.date)] },
        ],
      },
      {
        type: "table",
        columns: [
          { title: words.date },
          { title: words.item, grow: true },
          ...[words.qty, words.price, words.vat, words.amount].map((title) => ({ title, numeric: true })),
        ],
        sections,
      },
      {
        type: "totals",
        rows: [
          { label: words.base, value: format.money(invoice.base) },
          ...invoice.taxes.map(({ rate, base, tax }) => ({
            label: `${words.vat} ${format.percent(rate)} ${words.on} ${format.money(base)}`,
            value: format.money(tax),
          })),
          { label: words.total, value: format.money(total), strong: true },
          ...(paid === "0.00"
            ? []
            : [
                { label: words.paid, value: format.money(paid) },
                { label: words.owed, value: format.money(owed) },
              ]),
        ],
      },
      ...howToPay,
    ],
  };
}
