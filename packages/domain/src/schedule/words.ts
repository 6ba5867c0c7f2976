import type { Words } from "../language/phrases";

export const scheduleWords = {
  entity: { appointment: ["Cita", "Appointment"], visit: ["Visita", "Visit"], protocol: ["Pauta", "Protocol"] },
  field: {
    start: ["Día y hora", "Day and time"],
    day: ["Día", "Day"],
    time: ["Hora", "Time"],
    durationMin: ["Duración (min)", "Duration (min)"],
    type: ["Motivo", "Reason"],
    visitId: ["Visita", "Visit"],
    protocolId: ["Pauta", "Protocol"],
    startedAt: ["Empezada", "Started"],
    finishedAt: ["Terminada", "Finished"],
    intervalDays: ["Cada (días)", "Every (days)"],
    lastDone: ["Última vez", "Last done"],
    leadDays: ["Aviso previo (días)", "Notice (days)"],
  },
  value: {
    scheduled: ["Programada", "Scheduled"],
    in_progress: ["En curso", "In progress"],
    done: ["Hecha", "Done"],
    cancelled: ["Anulada", "Cancelled"],
    vaccination: ["Vacunación", "Vaccination"],
    deworming: ["Desparasitación", "Deworming"],
    shoeing: ["Herraje", "Shoeing"],
  },
  refusal: {},
} as const satisfies Words;
