// Every screen that the app declares, with the records that open it.
import { monthOf } from "@equine/domain/common/time";
import { REPORT_KINDS } from "@equine/domain/kit/reports/report";
import { EXAM_KINDS } from "@equine/domain/records/examinations/examLists";
import { EVENT_KINDS } from "@equine/domain/reproduction/details";
import { FEATURES, ROUTES, SECTIONS } from "./declarations";

export const DECLARED = { ...SECTIONS, ...ROUTES };

const HORSE_TABS = FEATURES.flatMap(({ horseTabs = {} }) => Object.keys(horseTabs));

/** The first record of an entity, under the name that the route gives its id, with the id of its horse or client. */
const first =
  (entity, idName, { by = "horseId", where = () => true } = {}) =>
  (all) =>
    all(entity)
      .filter(where)
      // An owner also holds the prescriptions of their horses that are not shared with them, and has no way to open those.
      .filter((record) => by !== "horseId" || all("horse").some(({ id }) => id === record.horseId))
      .slice(0, 1)
      .map((record) => ({ ...(by && { [by]: record[by] }), [idName]: record.id }));

const each =
  (name, values, base = () => [{}]) =>
  (all) =>
    base(all).flatMap((params) => values.map((value) => ({ ...params, [name]: value })));

const entry = (entity) => first(entity, "entryId");
const alone = (entity, idName) => first(entity, idName, { by: null });
const horse = (all) =>
  all("labResult")[0] ? [{ horseId: all("labResult")[0].horseId }] : alone("horse", "horseId")(all);
const mare = (all) =>
  all("horse")
    .flatMap(({ id, sex }) => (sex === "mare" ? { horseId: id } : []))
    .slice(0, 1);
const client = (all) =>
  all("mandate")[0] ? [{ clientId: all("mandate")[0].clientId }] : alone("client", "clientId")(all);
const invoice = first("invoice", "invoiceId", { by: "clientId", where: ({ status }) => status === "issued" });
const pictures = (all) => all("imagingStudy").filter(({ imageUris }) => imageUris.length > 1);
const oneOfEachStatus = (entity, idName, by) => (all) =>
  [...new Set(all(entity).map(({ status }) => status))].flatMap((status) =>
    first(entity, idName, { by, where: (record) => record.status === status })(all),
  );

/** The parameters with which to open a route, once for each look that it has. One that needs just a horse or a client is not listed. */
const PARAMETERS = {
  Horse: (all) => [
    ...each("tab", HORSE_TABS, horse)(all),
    ...all("mareStatus")
      .slice(0, 2)
      .map(({ horseId }) => ({ horseId, tab: "reproduction" })),
  ],
  Note: entry("timelineEntry"),
  LabResult: entry("labResult"),
  Mark: entry("bodyMark"),
  DentalExam: entry("dentalExam"),
  Study: entry("imagingStudy"),
  Examination: entry("examination"),
  ExaminationForm: each("kind", EXAM_KINDS, horse),
  Compare: (all) => pictures(all).map(({ horseId, imageUris: [first, second] }) => ({ horseId, first, second })),
  Picture: (all) => pictures(all).map(({ imageUris: [uri], region }) => ({ uri, title: region })),
  LifeEventForm: each("kind", ["horseSold", "ownersChanged", "horseMoved", "horseDied"], horse),
  Merge: each("entity", ["horse"], alone("horse", "id")),
  Member: alone("membership", "membershipId"),

  Visit: (all) =>
    [
      all("appointment").find(({ status }) => status === "scheduled"),
      all("appointment").find(({ status }) => status === "done"),
    ]
      .filter(Boolean)
      .map(({ start, visitId, id }) => ({ month: monthOf(start), visitId: visitId ?? id })),
  Service: first("serviceLine", "lineId", { where: ({ invoiceId }) => !invoiceId }),
  Yard: alone("yard", "yardId"),
  Referral: (all) =>
    all("serviceLine")
      .slice(0, 1)
      .map(({ horseId, visitId }) => ({ horseId, visitId })),
  Protocol: first("protocol", "protocolId"),

  Invoice: oneOfEachStatus("invoice", "invoiceId", "clientId"),
  Unbilled: (all) =>
    all("charge")
      .filter(({ invoiceId }) => !invoiceId)
      .slice(0, 1)
      .map(({ clientId }) => ({ clientId })),
  LinePrice: first("serviceLine", "lineId", { where: ({ invoiceId }) => !invoiceId }),
  Payment: invoice,
  Correction: invoice,
  TaxRecord: invoice,
  Quote: oneOfEachStatus("quote", "quoteId", "clientId"),
  DebitBatch: (all) =>
    all("sepaBatch")
      .slice(0, 1)
      .map(({ id, at }) => ({ month: monthOf(at), batchId: id })),

  Product: alone("product", "productId"),
  ProductForm: alone("product", "productId"),
  Batch: alone("kitItem", "kitItemId"),
  BatchForm: each("action", ["waste", "transfer_out", "edit"], alone("kitItem", "kitItemId")),
  KitReport: (all) => each("kind", REPORT_KINDS, () => [alone("kitItem", "kitItemId")(all)[0]])(all),
  Treatment: first("treatment", "treatmentId"),
  Prescription: first("prescription", "prescriptionId"),
  PrescriptionForm: first("prescription", "prescriptionId"),

  Document: oneOfEachStatus("document", "documentId", "horseId"),
  DocumentForm: (all) => [
    ...horse(all),
    ...each(
      "template",
      all("document")
        .slice(0, 1)
        .map(({ templateKey }) => templateKey),
      horse,
    )(all),
  ],

  BreedingEntry: each("kind", EVENT_KINDS, mare),
  Birth: (all) =>
    all("reproEvent")
      .filter(({ kind }) => kind === "foaling")
      .slice(0, 1)
      .map(({ id, mareId }) => ({ horseId: mareId, eventId: id })),
  SemenLot: alone("semenLot", "lotId"),

  Route: alone("route", "routeId"),
  ChipNotFound: () => [{ chipNo: "999000000000001" }],
};

function parametersOf(name, path, all) {
  if (PARAMETERS[name]) return PARAMETERS[name](all);
  const needed = [...path.matchAll(/:(\w+)(?![\w?])/g)].map(([, parameter]) => parameter).join();
  const usual = { "": () => [{}], horseId: horse, clientId: client }[needed];
  if (!usual) throw new Error(`Say in e2e/support/places.ts which ${needed} opens the route ${name}.`);
  return usual(all);
}

/** Those of these routes for which the pulled changes have records. */
export function placesOf(routes, changes = []) {
  const all = (entity) => changes.flatMap((change) => (change.entity === entity && change.data) || []);
  return Object.entries(routes).flatMap(([route, { path }]) =>
    parametersOf(route, path, all).map((parameters, at, looks) => ({
      route,
      name: looks.length > 1 ? `${route}.${at}${parameters.tab ?? parameters.kind ?? ""}` : route,
      parameters,
    })),
  );
}
