import escapeHtml from "escape-html";
import { type Block, type Column, embeddedImage, type Paper, PAPER_COLOURS, type SignatureBox } from "./paper";
import { qrSvg } from "./qr";
import { signatureSvg } from "./signature";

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
th { background: ${wash} } .grow { width: 100%; white-space: pre-line } .section { color: ${accent}; font-weight: 600 }
table:has(th.grow + th.grow) { table-layout: fixed } table:has(th.grow + th.grow) .grow { width: auto }
.notice { background: ${wash}; font-weight: 600; padding: 6pt 8pt; margin-top: 12pt } h3 { break-after: avoid }
.logo { max-width: 90pt; max-height: 56pt; object-fit: contain } .sender { flex: 1 }
.break { break-after: page } .facts .seal { flex: none; margin-left: auto }
section, .qr { break-inside: avoid } .ink { height: 64pt; border-bottom: 0.5pt solid ${muted}; margin-bottom: 3pt }
.ink svg, .ink img { height: 60pt; width: auto; max-width: 100% } .signatures > div { max-width: 50% }
.qr { display: flex; align-items: center; gap: 10pt; margin-top: 14pt } .qr svg, .seal svg { display: block; width: 112pt; height: 112pt } .qr > div:first-child { flex: none; text-align: center }
.watermark { position: fixed; top: 40%; width: 100%; text-align: center; font-size: 72pt; font-weight: 600; color: ${accent}; opacity: 0.2; transform: rotate(-40deg) }
.totals { width: auto; margin-left: auto } .strong { font-size: 14pt; font-weight: 600 } footer { margin-top: 24pt }`;

/** An element whose content is text, whatever it holds. Nothing when there is no text. */
const tag = (name: string, text: string | undefined, className = "") =>
  text === undefined ? "" : `<${name} class="${className}">${escapeHtml(text)}</${name}>`;

export { tag as htmlTag };

const each = <T>(items: readonly T[], draw: (item: T, index: number) => string) => items.map(draw).join("");

const classOf = (column?: Column) => (column?.numeric ? "numeric" : column?.grow ? "grow" : "");

function image(uri: string | undefined, className = ""): string {
  const source = embeddedImage(uri);
  return source ? `<img alt="" class="${className}" src="${source}">` : "";
}

function signatureHtml({ label, lines, signature, image: picture }: SignatureBox): string {
  const ink = signature ? signatureSvg(signature) : image(picture);
  return `<div>${tag("p", label, "muted")}<div class="ink">${ink}</div>${each(lines, (line) => tag("p", line))}</div>`;
}

function blockHtml(block: Block): string {
  switch (block.type) {
    case "heading":
      return tag("h3", block.text);
    case "paragraph":
      return tag("p", block.text, "paragraph");
    case "notice":
      return tag("p", block.text, "notice");
    case "qr": {
      const lines = each(block.lines ?? [], (line, at) => tag("p", line, at ? "muted" : "strong"));
      return `<div class="qr"><div>${tag("p", block.title)}${qrSvg(block.text)}</div><div>${lines}</div></div>`;
    }
    case "signatures": {
      const { signatures, seal } = block;
      const code = seal ? `<div class="seal">${qrSvg(seal.qr)}</div>` : "";
      const lines = each(seal?.lines ?? [], (line) => tag("p", line, "muted"));
      return `<section><div class="facts signatures">${each(signatures, signatureHtml)}${code}</div>${lines}</section>`;
    }
    case "pageBreak":
      return '<div class="break"></div>';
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
export function paperHtml({ language, letterhead, title, reference, footnote, watermark, blocks }: Paper): string {
  const sender = tag("h1", letterhead.name) + each(letterhead.lines, (line) => tag("p", line, "muted"));
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">${tag("title", `${title} ${reference ?? ""}`)}<style>${STYLE}</style></head><body>
${tag("p", letterhead.sampleNotice, "sample")}${tag("p", watermark, "watermark")}<header>${image(letterhead.logo, "logo")}<div class="sender">${sender}</div><div>${tag("h2", title)}${tag("p", reference, "numeric strong")}</div></header>
${each(blocks, blockHtml)}${tag("footer", footnote, "muted")}</body></html>`;
}
