import { type Block, type Paper, PAPER_COLOURS } from "@equine/domain/documents/paper";
import type { Content, CustomTableLayout, TableCell, TDocumentDefinitions } from "pdfmake/interfaces";

const { accent, ink, muted, wash, rule } = PAPER_COLOURS;
const MARGIN = 46;
const TEXT_WIDTH = 595.28 - 2 * MARGIN;
const GAP = 18;

const figures = { font: "Afacad", fontSize: 11.5, lineHeight: 0.95, alignment: "right", noWrap: true } as const;
const small = { fontSize: 8.5, color: muted } as const;

const ruled: CustomTableLayout = {
  hLineWidth: (line) => (line > 1 ? 0.5 : 0),
  hLineColor: () => rule,
  vLineWidth: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 3,
  paddingLeft: () => 6,
  paddingRight: () => 6,
};

/** pdfmake widens a column to fit its longest word, which would push the amounts off the page. */
const breakable = (text: string) => text.replace(/\S{28}(?=\S)/gu, "$& ");

function blockContent(block: Block): Content {
  switch (block.type) {
    case "heading":
      return { text: block.text, font: "Afacad", fontSize: 14, bold: true, marginTop: GAP, headlineLevel: 1 };
    case "paragraph":
      return { text: block.text, marginTop: 4 };
    case "facts":
      return {
        marginTop: GAP,
        columnGap: GAP,
        columns: block.facts.map(({ label, lines }) => ({
          stack: [
            { text: label, ...small },
            ...lines.flatMap((line, at) => (line ? [{ text: breakable(line), bold: at === 0 }] : [])),
          ],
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
                { text: breakable(heading), bold: true, color: accent, colSpan: columns.length },
                ...columns.slice(1).map(() => ""),
              ],
            ]
          : []),
        ...rows.map((cells) =>
          cells.map((text, at) => (columns[at]?.numeric ? { text, ...figures } : { text: breakable(text) })),
        ),
      ]);
      const widths = columns.map(({ grow }) => (grow ? "*" : "auto"));
      return {
        marginTop: GAP,
        layout: ruled,
        table: { headerRows: 1, dontBreakRows: true, widths, body: [head, ...body] },
      };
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
      const layout = { ...ruled, hLineWidth: () => 0 };
      return {
        marginTop: GAP / 2,
        unbreakable: true,
        columns: [{ text: "" }, { width: 250, layout, table: { widths: ["*", "auto"], body } }],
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
  blocks,
}: Paper): TDocumentDefinitions {
  const display = { font: "Afacad", fontSize: 22, bold: true, lineHeight: 0.9 } as const;
  const sender = [
    { text: breakable(letterhead.name), ...display, color: accent },
    ...letterhead.lines.map((text) => ({ text: breakable(text), ...small })),
  ];
  const subject = [
    { text: title, ...display },
    { text: reference, font: "Afacad", fontSize: 15 },
  ];
  return {
    language,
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
    footer: (page, pages) => ({
      margin: [MARGIN, 14, MARGIN, 0],
      columns: [
        { text: footnote, ...small, fontSize: 7 },
        { text: `${page} / ${pages}`, ...small, alignment: "right", width: 50 },
      ],
    }),
    content: [
      { columnGap: GAP, columns: [{ stack: sender }, { stack: subject, alignment: "right", width: 200 }] },
      {
        marginTop: 10,
        canvas: [{ type: "line", x1: 0, y1: 0, x2: TEXT_WIDTH, y2: 0, lineWidth: 1.5, lineColor: accent }],
      },
      ...blocks.map(blockContent),
    ],
  };
}
