import escapeHtml from "escape-html";
import { type Block, type Column, type Paper, PAPER_COLOURS } from "./paper";

const { accent, ink, muted, wash, rule } = PAPER_COLOURS;

const STYLE = `
@page { size: A4; margin: 16mm }
body { font: 10.5pt/1.35 Raleway, system-ui, sans-serif; font-variant-numeric: lining-nums; color: ${ink}; margin: 0; overflow-wrap: anywhere }
header { display: flex; justify-content: space-between; gap: 24pt; border-bottom: 1.5pt solid ${accent}; padding-bottom: 10pt }
h1, h2, h3, p { margin: 0 } h1 { color: ${accent}; font-size: 19pt } h2 { font-size: 19pt; text-align: right } h3 { margin-top: 14pt }
.paragraph { margin-top: 6pt; white-space: pre-wrap } .muted { color: ${muted}; font-size: 9pt } .numeric { text-align: right; white-space: nowrap }
.sample { background: #FEF9C3; text-align: center; font-weight: 600; padding: 4pt; margin-bottom: 10pt }
.facts { display: flex; gap: 24pt; margin-top: 14pt } .facts div { flex: 1 }
table { border-collapse: collapse; width: 100%; margin-top: 14pt } tr { break-inside: avoid }
th, td { padding: 4pt 6pt; text-align: left; vertical-align: top; white-space: nowrap } td { border-bottom: 0.5pt solid ${rule} }
th { background: ${wash} } .grow { width: 100%; white-space: normal } .section { color: ${accent}; font-weight: 600 }
.totals { width: auto; margin-left: auto } .strong { font-size: 14pt; font-weight: 600 } footer { margin-top: 24pt }`;

const tag = (name: string, text: string | undefined, className = "") =>
  text === undefined ? "" : `<${name} class="${className}">${escapeHtml(text)}</${name}>`;

const each = <T>(items: readonly T[], draw: (item: T, index: number) => string) => items.map(draw).join("");

const classOf = (column?: Column) => (column?.numeric ? "numeric" : column?.grow ? "grow" : "");

function blockHtml(block: Block): string {
  switch (block.type) {
    case "heading":
      return tag("h3", block.text);
    case "paragraph":
      return tag("p", block.text, "paragraph");
    case "facts": {
      const facts = each(
        block.facts,
        ({ label, lines }) => `<div>${tag("p", label, "muted")}${each(lines, (line) => tag("p", line))}</div>`,
      );
      return `<div class="facts">${facts}</div>`;
    }
    case "table": {
      const { columns } = block;
      const row = (cells: string[], name: string) =>
        `<tr>${each(cells, (cell, at) => tag(name, cell, classOf(columns[at])))}</tr>`;
      const body = each(block.sections, ({ heading, rows }) => {
        const title = heading
          ? `<tr><td class="section" colspan="${columns.length}">${escapeHtml(heading)}</td></tr>`
          : "";
        return title + each(rows, (cells) => row(cells, "td"));
      });
      const titles = columns.map(({ title }) => title);
      return `<table><thead>${row(titles, "th")}</thead><tbody>${body}</tbody></table>`;
    }
    case "totals": {
      const rows = each(
        block.rows,
        ({ label, value, strong }) =>
          `<tr class="${strong ? "strong" : ""}">${tag("td", label)}${tag("td", value, "numeric")}</tr>`,
      );
      return `<table class="totals">${rows}</table>`;
    }
  }
}

/** A self-contained page for printing on the device. */
export function paperHtml({ language, letterhead, title, reference, footnote, blocks }: Paper): string {
  const sender = tag("h1", letterhead.name) + each(letterhead.lines, (line) => tag("p", line, "muted"));
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">${tag("title", `${title} ${reference ?? ""}`)}<style>${STYLE}</style></head><body>
${tag("p", letterhead.sampleNotice, "sample")}<header><div>${sender}</div><div>${tag("h2", title)}${tag("p", reference, "numeric strong")}</div></header>
${each(blocks, blockHtml)}${tag("footer", footnote, "muted")}</body></html>`;
}
