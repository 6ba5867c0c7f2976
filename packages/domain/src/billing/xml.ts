import { XMLBuilder, XMLParser } from "fast-xml-parser";

export type XmlNode = Record<string, unknown>;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: "@" });
// Values are kept as text. Otherwise the parser would turn the invoice number "0001" into 1.
const parser = new XMLParser({ removeNSPrefix: true, parseTagValue: false });

/** Keys are elements, in order; "@name" is an attribute; undefined values are left out. */
export const writeXml = (root: XmlNode): string =>
  // eslint-disable-next-line no-control-regex -- XML cannot hold these characters
  `<?xml version="1.0" encoding="UTF-8"?>${builder.build(root).replace(/[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g, "")}`;

/** Empty for anything that is not well-formed, or that declares entities of its own. */
export function readXml(xml: string): XmlNode {
  try {
    return xml.includes("<!DOCTYPE") ? {} : (parser.parse(xml.replace(/^\ufeff/, ""), true) as XmlNode);
  } catch {
    return {};
  }
}

const valuesAt = (node: unknown, path: readonly string[]): unknown[] =>
  path.reduce((found, name) => found.flatMap((one) => (one as XmlNode)[name] ?? []), [node]);

export const childrenOf = (node: XmlNode, ...path: string[]): XmlNode[] =>
  valuesAt(node, path).filter((value): value is XmlNode => typeof value === "object");

export const textOf = (node: XmlNode, ...path: string[]): string | undefined =>
  valuesAt(node, path).find((value) => typeof value === "string");
