import { type Block, embeddedImage, type Paper, PAPER_COLOURS, type SignatureBox } from "@equine/domain/paper/paper";
import { qrSvg } from "@equine/domain/paper/qr";
import { signatureSvg } from "@equine/domain/paper/signature";
import type { Content, TableCell, TDocumentDefinitions } from "pdfmake/interfaces";
import { printable } from "./pdfText";

const { accent, ink, muted, wash, rule } = PAPER_COLOURS;
const MARGIN = 46;
const TEXT_WIDTH = 595.28 - 2 * MARGIN;
const GAP = 18;

/** The negative margin puts Afacad's baseline on that of the Raleway text beside it. */
const figures = {
  font: "Afacad",
  fontSize: 11.5,
  lineHeight: 0.95,
  alignment: "right",
  noWrap: true,
  marginTop: -2,
} as const;
const small = { fontSize: 8.5, color: muted } as const;

/** 32 mm for a symbol of about 40 modules, plus its blank border. */
const QR_SIDE = 112;
const INK: [number, number] = [176, 52];
const SEAL_SIDE = 96;
/** A longer cell may be taller than a page, and pdfmake drops such a row unless it may split it. */
const LONGEST_WHOLE_CELL = 600;

/** Plain data, since it is sent to the thread that draws it. */
export interface PdfLayout {
  definition: TDocumentDefinitions;
  footer: { margin: number[]; note: Content; pageNumber: object };
}

const labelledLines = (lines: (string | undefined)[]): Content[] =>
  lines.flatMap((line, at) => (line ? [{ text: printable(line), bold: at === 0 }] : []));

function signatureContent({ label, lines, signature, image }: SignatureBox): Content {
  const picture = embeddedImage(image);
  const ink = signature ? { svg: signatureSvg(signature), fit: INK } : picture ? { image: picture, fit: INK } : "";
  return {
    stack: [
      { text: label, ...small },
      { layout: "noBorders", table: { heights: INK[1] + 2, widths: [INK[0]], body: [[ink]] } },
      {
        marginBottom: 3,
        canvas: [{ type: "line", x1: 0, y1: 0, x2: INK[0], y2: 0, lineWidth: 0.5, lineColor: muted }],
      },
      ...labelledLines(lines),
    ],
  };
}

function blockContent(block: Block): Content {
  switch (block.type) {
    case "heading":
      return {
        text: printable(block.text),
        font: "Afacad",
        fontSize: 13,
        lineHeight: 0.8,
        bold: true,
        marginTop: 8,
        headlineLevel: 1,
      };
    case "paragraph":
      return { text: printable(block.text, 48), marginTop: 4 };
    case "notice":
      return {
        marginTop: 12,
        layout: "unruled",
        table: { widths: ["*"], body: [[{ text: printable(block.text), bold: true, fillColor: wash }]] },
      };
    case "qr": {
      const title = block.title ? [{ text: block.title, alignment: "center" as const }] : [];
      const lines = (block.lines ?? []).map((line, at) => ({
        text: printable(line, 70),
        ...(at ? small : { font: "Afacad", fontSize: 15, bold: true }),
      }));
      return {
        marginTop: 10,
        unbreakable: true,
        columnGap: 8,
        columns: [
          { width: QR_SIDE, stack: [...title, { svg: qrSvg(block.text), width: QR_SIDE }] },
          { stack: lines, marginTop: 24 },
        ],
      };
    }
    case "signatures": {
      const { signatures, seal } = block;
      const code = seal ? [{ width: SEAL_SIDE, stack: [{ svg: qrSvg(seal.qr), width: SEAL_SIDE }] }] : [];
      const lines = (seal?.lines ?? []).map((line) => ({ text: printable(line, 90), ...small, fontSize: 8 }));
      const row = { columnGap: GAP, marginBottom: 4, columns: [...signatures.map(signatureContent), ...code] };
      return { marginTop: 12, unbreakable: true, stack: [row, ...lines] };
    }
    case "pageBreak":
      return { text: "", pageBreak: "after" };
    case "facts":
      return {
        marginTop: 12,
        columnGap: GAP,
        columns: block.facts.map(({ label, lines }) => ({
          stack: [{ text: printable(label), ...small }, ...labelledLines(lines)],
        })),
      };
    case "table": {
      const { columns, sections } = block;
      const head = columns.map(({ title, numeric }): TableCell => ({
        text: title,
        ...small,
        bold: true,
        fillColor: wash,
        alignment: numeric ? "right" : "left",
      }));
      const body = sections.flatMap(({ heading, rows }): TableCell[][] => [
        ...(heading
          ? [
              [
                { text: printable(heading), bold: true, color: accent, colSpan: columns.length },
                ...columns.slice(1).map(() => ""),
              ],
            ]
          : []),
        ...rows.map((cells) =>
          cells.map((text, at) => (columns[at]?.numeric ? { text, ...figures } : { text: printable(text) })),
        ),
      ]);
      const widths = columns.map(({ grow }) => (grow ? "*" : "auto"));
      const dontBreakRows = sections.every(({ rows }) =>
        rows.flat().every(({ length }) => length < LONGEST_WHOLE_CELL),
      );
      const table = { headerRows: 1, dontBreakRows, widths, body: [head, ...body] };
      return { marginTop: GAP, layout: "ruled", ruleColour: rule, table } as Content;
    }
    case "totals": {
      const body = block.rows.map(({ label, value, strong }): TableCell[] =>
        strong
          ? [label, value].map((text, at) => ({
              text,
              ...figures,
              fontSize: 16,
              bold: true,
              fillColor: wash,
              alignment: at ? "right" : "left",
            }))
          : [
              { text: label, color: muted },
              { text: value, ...figures },
            ],
      );
      return {
        marginTop: GAP / 2,
        unbreakable: true,
        columns: [{ text: "" }, { width: 250, layout: "unruled", table: { widths: ["*", "auto"], body } }],
      };
    }
  }
}

export function pdfLayout({
  language,
  letterhead,
  title,
  reference = "",
  footnote = "",
  watermark,
  blocks,
}: Paper): PdfLayout {
  const logo = embeddedImage(letterhead.logo);
  const display = { font: "Afacad", fontSize: 22, bold: true, lineHeight: 0.9 } as const;
  const sender = [
    { text: printable(letterhead.name), ...display, color: accent },
    ...letterhead.lines.map((text) => ({ text: printable(text), ...small })),
  ];
  const subject = [
    { text: printable(title, 18), ...display, fontSize: title.length > 24 ? 17 : display.fontSize },
    { text: printable(reference), font: "Afacad", fontSize: 15 },
  ];
  const definition: TDocumentDefinitions = {
    language,
    watermark: watermark && { text: watermark, color: accent, opacity: 0.2, bold: true },
    info: { title: `${title} ${reference}`, author: letterhead.name },
    pageSize: "A4",
    pageMargins: [MARGIN, MARGIN + 8, MARGIN, MARGIN + 8],
    // Raleway's digits are old-style unless asked otherwise, and its ligatures would spoil searching the text.
    defaultStyle: {
      font: "Raleway",
      fontSize: 9.5,
      color: ink,
      lineHeight: 1.15,
      fontFeatures: { lnum: true, liga: false } as never,
    },
    header: letterhead.sampleNotice && {
      margin: [MARGIN, 18, MARGIN, 0],
      layout: "noBorders",
      table: {
        widths: ["*"],
        body: [
          [{ text: letterhead.sampleNotice, bold: true, alignment: "center", fillColor: "#FEF9C3", marginTop: 2 }],
        ],
      },
    },
    content: [
      {
        columnGap: GAP,
        columns: [
          ...(logo ? [{ width: 72, stack: [{ image: logo, fit: [72, 56] as [number, number] }] }] : []),
          { stack: sender },
          { stack: subject, alignment: "right", width: 200 },
        ],
      },
      {
        marginTop: 10,
        canvas: [{ type: "line", x1: 0, y1: 0, x2: TEXT_WIDTH, y2: 0, lineWidth: 1.5, lineColor: accent }],
      },
      ...blocks.map(blockContent),
    ],
  };
  const footer = {
    margin: [MARGIN, 14, MARGIN, 0],
    note: { text: printable(footnote, 90), ...small, fontSize: 7 },
    pageNumber: { ...small, alignment: "right", width: 50 },
  };
  return { definition, footer };
}
