import { derivedId } from "../common/ids";
import { type Language, type Phrase, say } from "../language/phrases";
import type { Stored } from "../model/entities";
import { create, type Write } from "../model/writes";
import type { ProtocolKey } from "./protocolKinds";

type Category = Stored<"catalogItem">["category"];

const STARTER_SERVICES = {
  visit: {
    callOut: ["Desplazamiento", "Call-out"],
    mileage: ["Kilometraje", "Mileage"],
    consultation: ["Consulta", "Consultation"],
    recheck: ["Revisión", "Recheck"],
    emergency: ["Urgencia", "Emergency"],
    outOfHours: ["Recargo nocturno o festivo", "Out-of-hours surcharge"],
  },
  prevention: {
    fluTetanus: ["Vacunación gripe-tétanos", "Flu-tetanus vaccination"],
    herpesvirus: ["Vacunación rinoneumonitis", "EHV vaccination"],
    westNile: ["Vacunación Nilo Occidental", "West Nile vaccination"],
    deworming: ["Desparasitación", "Deworming"],
    eggCount: ["Coprológico", "Faecal egg count"],
  },
  identity: {
    microchip: ["Implantación de microchip", "Microchipping"],
    markings: ["Reseña", "Markings description"],
    healthReport: ["Informe de salud", "Health report"],
    prePurchase: ["Examen precompra", "Pre-purchase examination"],
  },
  dental: {
    dentalExam: ["Exploración dental", "Dental examination"],
    floating: ["Nivelación dental", "Floating"],
    wolfTooth: ["Extracción de diente de lobo", "Wolf tooth extraction"],
    extraction: ["Extracción dental", "Tooth extraction"],
  },
  lameness: {
    lamenessExam: ["Examen de cojera", "Lameness examination"],
    nerveBlock: ["Bloqueo anestésico", "Nerve block"],
    jointInjection: ["Infiltración articular", "Joint injection"],
    shockwave: ["Ondas de choque", "Shockwave"],
    hoofAbscess: ["Absceso de casco", "Hoof abscess"],
  },
  imaging: {
    radiograph: ["Radiografía (por proyección)", "Radiograph (per view)"],
    ultrasound: ["Ecografía", "Ultrasound"],
    endoscopy: ["Endoscopia", "Endoscopy"],
    gastroscopy: ["Gastroscopia", "Gastroscopy"],
  },
  laboratory: {
    bloodSample: ["Extracción de sangre", "Blood sampling"],
    bloodCount: ["Hemograma", "Blood count"],
    biochemistry: ["Bioquímica", "Biochemistry"],
    saa: ["SAA", "SAA"],
    culture: ["Cultivo y antibiograma", "Culture and sensitivity"],
    piroplasmosis: ["Piroplasmosis", "Piroplasmosis test"],
    coggins: ["Test de Coggins", "Coggins test"],
  },
  treatment: {
    sedation: ["Sedación", "Sedation"],
    colic: ["Atención de cólico", "Colic work-up"],
    tubing: ["Sondaje nasogástrico", "Stomach tubing"],
    fluids: ["Fluidoterapia", "Fluids"],
    suturing: ["Sutura", "Suturing"],
    dressing: ["Cura y vendaje", "Dressing"],
    castration: ["Castración", "Castration"],
    euthanasia: ["Eutanasia", "Euthanasia"],
  },
  breeding: {
    reproScan: ["Ecografía reproductiva", "Reproductive ultrasound"],
    insemination: ["Inseminación", "Insemination"],
    lavage: ["Lavado uterino", "Uterine lavage"],
    pregnancyCheck: ["Diagnóstico de gestación", "Pregnancy check"],
    twinReduction: ["Reducción gemelar", "Twin reduction"],
    caslick: ["Vulvoplastia", "Caslick"],
    semenCollection: ["Recogida de semen", "Semen collection"],
    embryoFlush: ["Lavado embrionario", "Embryo flush"],
    embryoTransfer: ["Transferencia de embrión", "Embryo transfer"],
    foaling: ["Asistencia al parto", "Foaling"],
    newbornCheck: ["Examen neonatal e IgG", "Newborn check and IgG"],
  },
} as const satisfies Partial<Record<Category, Record<string, Phrase>>>;

type Services = typeof STARTER_SERVICES;
export type StarterKey = { [C in keyof Services]: keyof Services[C] }[keyof Services];

const FULFILS: Partial<Record<StarterKey, ProtocolKey[]>> = {
  fluTetanus: ["influenza", "tetanus"],
  herpesvirus: ["herpesvirus"],
  westNile: ["westNile"],
  deworming: ["deworming"],
  dentalExam: ["dental"],
  floating: ["dental"],
};

export const starterItemId = (clinicId: string, key: StarterKey): string => derivedId(clinicId, "catalogItem", key);

/** A new clinic's services. They carry no prices: each asks for one at its first use. */
export const starterCatalog = (clinicId: string, language: Language): Write[] =>
  Object.entries(STARTER_SERVICES).flatMap(([category, services]) =>
    Object.entries<Phrase>(services).map(([starterKey, name]) =>
      create("catalogItem", {
        id: starterItemId(clinicId, starterKey as StarterKey),
        name: say(name, language),
        category: category as Category,
        starterKey,
        fulfils: FULFILS[starterKey as StarterKey],
      }),
    ),
  );
