// What a sheet can hold, and the headings under which people put it.
import { fold } from "../common/search";
import type { Phrase } from "../language/phrases";

/** Each column's label, which is also a heading, and its other headings. */
const COLUMNS = {
  horse: [
    ["Caballo", "Horse"],
    "caballos|nombre caballo|horse name|animal|nombre animal|paciente|patient|equido|ejemplar",
  ],
  chipNo: [["Microchip", "Microchip"], "chip|chip no|micro chip|transpondedor|transponder"],
  ueln: [["UELN", "UELN"], "pasaporte|passport|die|codigo ueln"],
  sex: [["Sexo", "Sex"], "genero|gender"],
  birthDate: [
    ["Fecha de nacimiento", "Date of birth"],
    "nacimiento|nac|nacido|ano nacimiento|birth|born|dob|year birth",
  ],
  breed: [["Raza", "Breed"], ""],
  coat: [["Capa", "Coat"], "color|colour|pelo"],
  weightKg: [["Peso", "Weight"], ""],
  yard: [
    ["Cuadra", "Yard"],
    "hipica|yeguada|finca|centro|centro ecuestre|explotacion|ubicacion|establo|picadero|stable|barn|location|yard name",
  ],
  regaCode: [["Código REGA", "REGA code"], "rega"],
  vaccination: [
    ["Última vacunación", "Last vaccination"],
    "vacunacion|vacuna|vacunas|vacunado|vaccination|vaccine|vaccinated",
  ],
  deworming: [
    ["Última desparasitación", "Last deworming"],
    "desparasitacion|desparasitado|deworming|dewormed|worming|wormed",
  ],
  dental: [["Última revisión dental", "Last dental check"], "dental|dientes|boca|teeth"],
  shoeing: [["Último herraje", "Last shoeing"], "herraje|herrado|shoeing|shod"],
  client: [
    ["Cliente", "Client"],
    "clientes|propietario|propietaria|dueno|duena|titular|nombre propietario|nombre cliente|razon social|nombre apellidos|nombre completo|owner|owner name|client name|customer|customer name|full name",
  ],
  surname: [["Apellidos", "Surname"], "apellido|primer apellido|family name"],
  phone: [
    ["Teléfono", "Phone"],
    "movil|telefono movil|tel|tlf|tfno|telf|telephone|mobile|telefonos|telefono 1|phone 1",
  ],
  phone2: [
    ["Otro teléfono", "Other phone"],
    "telefono 2|tel 2|tlf 2|movil 2|phone 2|fijo|telefono fijo|landline|movil|telefono movil|mobile|telefono|tel|tlf|tfno|telf|phone",
  ],
  email: [["Correo electrónico", "Email"], "correo|e mail|mail|email address"],
  taxId: [["NIF", "Tax id"], "dni|cif|nie|nif cif|cif nif|dni nif|nif dni|dni cif|dni nie"],
  address: [["Dirección", "Address"], "domicilio|calle|street"],
  postcode: [["Código postal", "Postcode"], "cp|c p|cod postal|postal code|post code|zip|zip code"],
  town: [["Población", "Town"], "localidad|ciudad|municipio|city"],
  province: [["Provincia", "Province"], "county"],
  country: [["País", "Country"], ""],
  iban: [["IBAN", "IBAN"], "cuenta|cuenta bancaria|bank account"],
  share: [["Participación", "Share"], "porcentaje|porcentaje propiedad|percent|percentage|ownership"],
  coOwners: [
    ["Copropietarios", "Co-owners"],
    "copropietario|copropietaria|co owner|socio|socios|propietario 2|owner 2",
  ],
  debt: [
    ["Deuda pendiente", "Amount owed"],
    "deuda|debe|saldo|saldo pendiente|saldo inicial|importe pendiente|pendiente|debt|owes|balance|opening balance|outstanding",
  ],
  debtReference: [["Factura pendiente", "Unpaid invoice"], "factura|invoice"],
  date: [["Día", "Day"], "fecha visita|fecha factura|visit date"],
  note: [
    ["Notas clínicas", "Clinical notes"],
    "nota|notas|nota clinica|observaciones|historial|historia clinica|comentarios|anotacion|texto|note|notes|history|remarks|comments",
  ],
  author: [["Veterinario", "Vet"], "veterinaria|autor|author"],
  service: [
    ["Servicio", "Service"],
    "concepto|prestacion|acto|descripcion|nombre servicio|service name|description|item|articulo",
  ],
  category: [["Categoría", "Category"], "familia|grupo"],
  price1: [["Precio", "Price"], "precio 1|tarifa|tarifa 1|importe|precio sin iva|price 1|tier 1|unit price|prices"],
  price2: [["Precio 2", "Price 2"], "tarifa 2|tier 2"],
  price3: [["Precio 3", "Price 3"], "tarifa 3|tier 3"],
  vatRate: [["IVA", "VAT"], "tipo iva|vat rate"],
  drug: [["Medicamento", "Medicine"], "farmaco|producto|articulo|drug|product|medication"],
  gtin: [["GTIN", "GTIN"], "ean|codigo barras|barcode"],
  batch: [["Lote", "Batch"], "lot"],
  expiry: [["Caducidad", "Expiry"], "cad|caduca|vencimiento|expires|expiration"],
  qty: [["Cantidad", "Quantity"], "unidades|existencias|stock|uds|qty|units"],
  antibiotic: [["Antibiótico", "Antibiotic"], ""],
  fedProhibited: [
    ["Prohibido en competición", "Prohibited in competition"],
    "dopaje|doping|prohibido|prohibited|fed prohibited",
  ],
} as const satisfies Record<string, readonly [Phrase, string]>;

export type ColumnName = keyof typeof COLUMNS;
export const COLUMN_NAMES = Object.keys(COLUMNS) as [ColumnName, ...ColumnName[]];
export const columnLabel = (column: ColumnName): Phrase => COLUMNS[column][0];

export const SHEET_KINDS = ["client", "horse", "catalogItem", "kitItem", "timelineEntry"] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

const CLIENT_DETAILS = [
  "surname",
  "phone",
  "phone2",
  "email",
  "taxId",
  "address",
  "postcode",
  "town",
  "province",
  "country",
  "iban",
  "debt",
] as const;
export const PROTOCOL_COLUMNS = ["vaccination", "deworming", "dental", "shoeing"] as const;

/** The first of each is the name, the only one that is required. */
export const COLUMNS_OF = {
  client: ["client", ...CLIENT_DETAILS, "debtReference", "date"],
  horse: [
    "horse",
    "chipNo",
    "ueln",
    "sex",
    "birthDate",
    "breed",
    "coat",
    "weightKg",
    "yard",
    "regaCode",
    ...PROTOCOL_COLUMNS,
    "client",
    ...CLIENT_DETAILS,
    "share",
    "coOwners",
    "note",
  ],
  catalogItem: ["service", "category", "price1", "price2", "price3", "vatRate"],
  kitItem: ["drug", "gtin", "batch", "expiry", "qty", "antibiotic", "fedProhibited"],
  timelineEntry: ["horse", "chipNo", "ueln", "client", "date", "note", "author"],
} as const satisfies Record<SheetKind, readonly ColumnName[]>;

export const KIND_LABELS: Record<SheetKind, Phrase> = {
  horse: ["Caballos", "Horses"],
  client: ["Clientes", "Clients"],
  catalogItem: ["Catálogo", "Catalogue"],
  kitItem: ["Botiquín", "Kit"],
  timelineEntry: ["Historial", "History"],
};

const FILLER =
  /\b(de|del|la|el|y|en|of|the|in|s|n|no|num|numero|number|fecha|f|date|ultim[ao]|ult|last|kg|eur|euros)\b/g;
const OF_THE_OWNER = /\b(propietari[oa]|duen[oa]|cliente|owner|client)\b/;
/** A remark in brackets is dropped, unless it changes what the column means: "Precio (IVA incluido)" is not our price. */
const IDLE_REMARK = /\((?!.*(incl|inc\b|con iva|with vat|pr[oó]x|next|due|\blbs?\b)).*\)|\/a$/gi;
const BARE_HEADINGS = [
  ["date", /^(fecha|date)$/i],
  ["share", /^%$/],
] as const;
const PLAIN_NAME = ["nombre", "name", "first name", "nom"];

/** "Nº de microchip" and "MICROCHIP (15 cifras)" both become "microchip". */
function gist(heading: string): string {
  const words = fold(
    heading
      .slice(0, 100)
      .replace(/([a-z])([A-Z])/g, "$1 $2")
      .replace(IDLE_REMARK, ""),
  );
  return words
    .replace(/[^a-z0-9]+/g, " ")
    .replace(/(\D)(\d)/, "$1 $2")
    .replace(FILLER, "")
    .trim()
    .replace(/ +/g, " ");
}

const squeezed = (text: string) => text.replaceAll(" ", "");

const headingsOf = (column: ColumnName) =>
  [...columnLabel(column), ...COLUMNS[column][1].split("|")].map((heading) => squeezed(gist(heading))).filter(Boolean);

let known: Map<ColumnName, string[]> | undefined;

/** The column that each heading names on a sheet of this kind. No column is used twice. */
export function matchColumns(kind: SheetKind, headings: readonly string[]): (ColumnName | null)[] {
  known ??= new Map(COLUMN_NAMES.map((column) => [column, headingsOf(column)]));
  const gists = headings.map(gist);
  const matched = gists.map((): ColumnName | null => null);
  const claim = (column: ColumnName, fits: (text: string) => boolean) => {
    const at = gists.findIndex((text, place) => !matched[place] && fits(text));
    if (at >= 0 && !matched.includes(column)) matched[at] = column;
  };
  const columns: readonly ColumnName[] = COLUMNS_OF[kind];
  for (const column of columns) {
    for (const heading of known.get(column)!) claim(column, (text) => squeezed(text) === heading);
  }
  for (const column of CLIENT_DETAILS.filter((detail) => columns.includes(detail)))
    claim(column, (text) => known!.get(column)!.includes(squeezed(text.replace(OF_THE_OWNER, ""))));
  claim(COLUMNS_OF[kind][0], (text) => PLAIN_NAME.includes(text));
  // These headings are made only of words that the gist leaves out.
  for (const [column, heading] of BARE_HEADINGS) {
    const at = headings.findIndex((text) => heading.test(text));
    if (at >= 0 && columns.includes(column) && !matched.includes(column)) matched[at] = column;
  }
  // Beside a column of horses, a plain "Nombre" is their owner's.
  if (kind === "horse") claim("client", (text) => PLAIN_NAME.includes(text));
  return matched;
}

/** How much the headings look like a sheet of this kind. Zero without a name column. */
export function fitOf(kind: SheetKind, headings: readonly string[]): number {
  const matched = matchColumns(kind, headings).filter((column) => column !== null);
  if (!matched.includes(COLUMNS_OF[kind][0])) return 0;
  // Without both, it is a list of horses that may have remarks.
  if (kind === "timelineEntry") return matched.includes("date") && matched.includes("note") ? matched.length : 0;
  const details: readonly ColumnName[] = kind === "horse" && !matched.includes("client") ? CLIENT_DETAILS : [];
  // Any list may have a date or remarks, so neither says what it is a list of.
  return matched.filter((column) => ![...details, "date", "note"].includes(column)).length;
}
