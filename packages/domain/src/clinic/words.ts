import type { Words } from "../language/phrases";

export const clinicWords = {
  entity: { clinic: ["Clínica", "Clinic"], catalogItem: ["Servicio del catálogo", "Catalogue item"] },
  field: {
    invoiceSeries: ["Serie de facturas", "Invoice series"],
    nextInvoiceNo: ["Próximo número de factura", "Next invoice number"],
    timeZone: ["Zona horaria", "Time zone"],
    licenceNo: ["N.º de colegiado", "Licence number"],
    category: ["Grupo", "Group"],
    prices: ["Precios", "Prices"],
    vatRate: ["IVA", "VAT"],
    vatPercent: ["IVA (%)", "VAT (%)"],
    workStart: ["Empieza a las", "Starts at"],
    workEnd: ["Termina a las", "Ends at"],
    workDays: ["Días de trabajo", "Working days"],
    tierNames: ["Nombres de las tarifas", "Names of the tiers"],
    protocolDefaults: ["Plazos de prevención", "Preventive care intervals"],
    fulfils: ["Cuenta como prevención de", "Counts as preventive care for"],
    otherVaccination: ["Es otra vacuna (rabia, papera…)", "It is another vaccination (rabies, strangles…)"],
    usualMedicines: ["Medicamentos habituales", "Usual medicines"],
    starterKey: ["Servicio de origen", "Starter service"],
  },
  value: {
    "Europe/Madrid": ["Península y Baleares", "Mainland and Balearics"],
    "Atlantic/Canary": ["Canarias", "Canary Islands"],
    visit: ["Visita", "Visit"],
    prevention: ["Prevención", "Prevention"],
    identity: ["Identificación", "Identity"],
    dental: ["Dental", "Dental"],
    lameness: ["Cojeras", "Lameness"],
    imaging: ["Imagen", "Imaging"],
    laboratory: ["Laboratorio", "Laboratory"],
    treatment: ["Tratamiento", "Treatment"],
    breeding: ["Cría", "Breeding"],
    other: ["Otros", "Other"],
  },
  refusal: {
    invalid_series: [
      "Usa hasta 20 letras o números, como A o 2027.",
      "Use up to 20 letters or digits, such as A or 2027.",
    ],
    series_in_use: [
      "Esta serie ya tiene facturas, así que su numeración no se puede cambiar.",
      "This series already has invoices, so its numbering cannot be changed.",
    ],
    not_a_sample: ["Solo se puede borrar una clínica de ejemplo.", "Only a sample clinic can be deleted."],
    too_many_clinics: [
      "Una cuenta puede tener hasta {{limit}} clínicas.",
      "An account can have up to {{limit}} clinics.",
    ],
  },
} as const satisfies Words;
