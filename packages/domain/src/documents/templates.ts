import type { Phrase } from "../language/phrases";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import type { BlankName } from "./blanks";
import { CONSENT_WORDINGS } from "./consentWordings";
import type { ClinicDocument } from "./signing";

export type HorseFact = "chipNo" | "ueln" | "sex" | "birthDate" | "coat" | "clientId" | "yardId";

export interface Template {
  key: string;
  kind: ClinicDocument["template"];
  /** In a list of templates. */
  label: Phrase;
  /** On the paper. */
  title: Phrase;
  wording: Phrase;
  signers: ClinicDocument["signers"];
  blanks: readonly BlankName[];
  required: readonly BlankName[];
  /** What the horse's record must hold first. */
  needs: readonly HorseFact[];
  /** The clinic's record, when the wording is its own. */
  own?: Stored<"documentTemplate">;
}

const PROCEDURE = {
  kind: "consent",
  signers: "owner",
  blanks: ["procedure", "estimate", "remarks", "attendingVet"],
  required: ["procedure", "attendingVet"],
  needs: [],
} as const;

const consent = (key: keyof typeof CONSENT_WORDINGS, label: Phrase, differences?: Partial<Template>): Template => ({
  ...PROCEDURE,
  key,
  label,
  title: [`Consentimiento: ${label[0].toLowerCase()}`, `Consent: ${label[1].toLowerCase()}`],
  wording: CONSENT_WORDINGS[key],
  ...differences,
});

/** A paper that the vet answers for, and so one that carries their name and licence number. */
const attested = (kind: Template["kind"], own: Omit<Template, "key" | "kind" | "label">): Template => ({
  ...own,
  key: kind,
  kind,
  label: own.title,
  blanks: [...own.blanks, "remarks", "attendingVet", "licence"],
  required: [...own.required, "attendingVet", "licence"],
});

export const BUILT_IN_TEMPLATES: readonly Template[] = [
  consent("sedation", ["Sedación y anestesia", "Sedation and anaesthesia"]),
  consent("surgery", ["Cirugía o castración", "Surgery or castration"]),
  consent("dentistry", ["Odontología", "Dentistry"]),
  consent("breeding", ["Procedimientos reproductivos", "Breeding procedures"]),
  consent("euthanasia", ["Eutanasia", "Euthanasia"], {
    signers: "owner_and_vet",
    blanks: ["grounds", "estimate", "remarks", "attendingVet"],
    required: ["grounds", "attendingVet"],
  }),
  consent("food_chain", ["Exclusión del consumo humano", "Food-chain exclusion"], {
    signers: "owner_and_vet",
    blanks: ["medicine", "remarks", "attendingVet"],
    required: ["attendingVet"],
    needs: ["chipNo"],
  }),
  consent("data_protection", ["Protección de datos", "Data protection"], { blanks: ["remarks"], required: [] }),
  attested("health_cert", {
    title: ["Certificado clínico de salud", "Clinical health certificate"],
    signers: "vet",
    blanks: ["examinedOn", "purpose", "findings", "otherVaccines"],
    required: ["examinedOn", "findings"],
    needs: [],
    wording: [
      `# Declaración del veterinario
Yo, {veterinario}, he identificado y explorado a {caballo} en la fecha indicada, con el resultado que consta arriba. Este informe describe su estado en ese momento y no garantiza su salud futura. No es un examen de precompra ni el certificado veterinario oficial del colegio.`,
      `# Vet's declaration
I, {vet}, identified and examined {horse} on the date stated, with the findings above. This report describes its condition at that time and does not guarantee its future health. It is not a pre-purchase examination, nor the veterinary college's official certificate.`,
    ],
  }),
  attested("die", {
    title: ["Ficha de identificación: datos para solicitar el DIE", "Identification sheet: data to apply for the DIE"],
    signers: "owner_and_vet",
    blanks: ["species", "birthplace", "chipSite", "head", "leftFore", "rightFore", "leftHind", "rightHind", "body"],
    required: ["species", "head", "leftFore", "rightFore", "leftHind", "rightHind"],
    needs: ["chipNo", "sex", "birthDate", "coat", "clientId"],
    wording: [
      `# Declaración
{veterinario} ha leído el microchip de {caballo} y ha tomado esta reseña con el animal delante. Quien firma por la propiedad declara que los datos son ciertos y que el animal no tiene otro documento de identificación en vigor. El DIE lo expide la autoridad competente o el organismo en que delegue, que puede exigir su propio impreso y la reseña gráfica.`,
      `# Declaration
{vet} read the microchip of {horse} and took these markings with the animal present. Whoever signs for the owner declares that the data are true and that the animal has no other valid identification document. The passport (DIE) is issued by the competent authority or its delegate, which may require its own form and an outline diagram.`,
    ],
  }),
  attested("tme", {
    title: ["Datos para solicitar la TME", "Data to apply for the TME"],
    signers: "owner_and_vet",
    blanks: ["use", "tmeNumber"],
    required: ["use"],
    needs: ["chipNo", "ueln", "clientId", "yardId"],
    wording: [
      `# Declaración
{veterinario} ha comprobado que el microchip de {caballo} coincide con su DIE. Quien firma por la propiedad declara que los datos son ciertos. La tarjeta de movimiento equina (TME) la expide la comunidad autónoma. Sirve para desplazamientos dentro de España por ocio, deporte o pastos con regreso en menos de 30 días, no para venta ni sacrificio, y el DIE debe viajar siempre con el animal.`,
      `# Declaration
{vet} has checked that the microchip of {horse} matches its passport (DIE). Whoever signs for the owner declares that the data are true. The equine movement card (TME) is issued by the regional authority. It covers trips within Spain for leisure, sport or grazing that return in under 30 days, not sale or slaughter, and the passport must always travel with the animal.`,
    ],
  }),
  attested("insemination_cert", {
    title: ["Certificado de inseminación", "Insemination certificate"],
    signers: "vet",
    blanks: ["servedOn", "stallion", "technique"],
    required: ["servedOn", "stallion", "technique"],
    needs: [],
    wording: [
      `# Declaración del veterinario
Yo, {veterinario}, certifico que identifiqué a la yegua {caballo} y que fue inseminada o cubierta en la fecha, por el método y con el semental indicados. La identidad del semen es la que consta en la documentación que lo acompañaba. Este certificado no acredita una gestación.`,
      `# Vet's declaration
I, {vet}, certify that I identified the mare {horse} and that she was inseminated or covered on the date, by the method and with the stallion stated. The semen's identity is that given in the papers that came with it. This certificate is not evidence of a pregnancy.`,
    ],
  }),
  attested("foaling_cert", {
    title: ["Certificado de parto", "Foaling certificate"],
    signers: "vet",
    blanks: ["foaledOn", "foal", "stallion", "geneticDam"],
    required: ["foaledOn", "foal"],
    needs: [],
    wording: [
      `# Declaración del veterinario
Yo, {veterinario}, certifico que la yegua {caballo} parió el potro descrito en la fecha indicada. La filiación es la que consta en los registros de {clinica} y no sustituye a la prueba de ADN que pida el libro genealógico.`,
      `# Vet's declaration
I, {vet}, certify that the mare {horse} gave birth to the foal described on the date stated. The parentage is that in the records of {clinic}, and does not replace any DNA test that the studbook requires.`,
    ],
  }),
  attested("breeding_report", {
    title: ["Informe reproductivo", "Breeding report"],
    signers: "vet",
    blanks: ["fromSeason"],
    required: [],
    needs: [],
    wording: [
      `# Declaración del veterinario
Yo, {veterinario}, declaro que este informe recoge los registros de cría de la yegua {caballo} que constan hoy en {clinica}. Las fechas previstas son estimaciones, y no garantiza su fertilidad ni que una gestación llegue a término.`,
      `# Vet's declaration
I, {vet}, declare that this report gives the breeding records of the mare {horse} that {clinic} holds today. Expected dates are estimates, and it does not guarantee her fertility or that a pregnancy will go to term.`,
    ],
  }),
];

function reworded(own: Stored<"documentTemplate">, base: Template | undefined): Template {
  const title: Phrase = [own.name, own.nameEn ?? own.name];
  const wording: Phrase = [own.wordingEs, own.wordingEn ?? own.wordingEs];
  const signers = own.vetSignsToo ? "owner_and_vet" : "owner";
  if (!base)
    return { ...PROCEDURE, required: ["attendingVet"], key: own.id, label: title, title, wording, signers, own };
  const label = own.name === base.title[0] ? base.label : title;
  return { ...base, label, title, wording, signers: base.kind === "consent" ? signers : base.signers, own };
}

/** The built-in templates as this clinic words them, then its own. */
export async function templatesOf(read: Reader): Promise<Template[]> {
  const records = await read.list("documentTemplate");
  const builtIn = BUILT_IN_TEMPLATES.map((base) => {
    const own = records.findLast(({ templateKey }) => templateKey === base.key);
    return own ? reworded(own, base) : base;
  });
  return [...builtIn, ...records.filter(({ templateKey }) => !templateKey).map((own) => reworded(own, undefined))];
}

/** Who must sign a document. Its template decides, whatever its sender says. */
export async function signersOf(document: ClinicDocument, previous: ClinicDocument | undefined, read: Reader) {
  const { template: kind, templateKey, signers, wording } = document;
  if (kind !== "consent") return BUILT_IN_TEMPLATES.find((template) => template.kind === kind)?.signers ?? "vet";
  if (previous?.template === kind && previous.templateKey === templateKey && previous.signers === signers)
    return signers;
  const template = (await templatesOf(read)).find((each) => each.kind === kind && each.key === templateKey);
  // The clinic may change or delete its own consent after a document was drawn up from it, or even signed.
  const wasDrawnUpEarlier = wording && templateKey && (!template || template.own) && signers !== "vet";
  return wasDrawnUpEarlier ? signers : (template?.signers ?? "owner");
}
