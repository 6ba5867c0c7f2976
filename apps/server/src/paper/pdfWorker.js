// Runs in a worker thread. It is plain JavaScript so that Node loads it as it is, from the sources or from the bundle.
import { createRequire } from "node:module";
import pdfmake from "pdfmake";

const { resolve } = createRequire(import.meta.url);

function family(pack, name) {
  const [normal, bold] = ["400Regular", "600SemiBold"].map((weight) =>
    resolve(`@expo-google-fonts/${pack}/${weight}/${name}_${weight}.ttf`),
  );
  return { normal, bold };
}

const fonts = {
  Raleway: family("raleway", "Raleway"),
  Afacad: family("afacad-flux", "AfacadFlux"),
  Noto: family("noto-sans", "NotoSans"),
  Arabic: family("noto-sans-arabic", "NotoSansArabic"),
  Emoji: family("noto-emoji", "NotoEmoji"),
};
const fontFiles = Object.values(fonts).flatMap(Object.values);

pdfmake.setFonts(fonts);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));

/**
 * Functions cannot cross threads, so the two that a layout needs are added here.
 * @param {import("./pdfLayout").PdfLayout} layout
 */
export default function draw({ definition, footer: { note, pageNumber, margin } }) {
  const footer = (page, pages) => ({
    margin,
    columns: [structuredClone(note), { ...pageNumber, text: `${page} / ${pages}` }],
  });
  // A heading is never left alone at the foot of a page.
  const pageBreakBefore = ({ headlineLevel, startPosition }) =>
    headlineLevel === 1 && startPosition.verticalRatio > 0.93;
  return pdfmake.createPdf({ ...definition, footer, pageBreakBefore }).getBuffer();
}

pdfmake.addTableLayouts(
  Object.fromEntries(
    Object.entries({ ruled: 0.5, unruled: 0 }).map(([name, width]) => [
      name,
      {
        hLineWidth: (line) => (line > 1 ? width : 0),
        hLineColor: (_, { ruleColour }) => ruleColour,
        vLineWidth: () => 0,
        paddingTop: () => 5,
        paddingBottom: () => 3,
        paddingLeft: () => 6,
        paddingRight: () => 6,
      },
    ]),
  ),
);
