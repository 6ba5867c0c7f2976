import type { Words } from "../language/phrases";

export const sharingWords = {
  entity: {
    feedingBoard: ["Ración", "Feeding board"],
    route: ["Ruta", "Ride"],
    routeSummary: ["Resumen de ruta", "Ride summary"],
  },
  field: {
    kilometres: ["Distancia (km)", "Distance (km)"],
    rows: ["Tomas", "Meals"],
    riderId: ["Jinete", "Rider"],
    riderName: ["Jinete", "Rider"],
    durationS: ["Duración (s)", "Duration (s)"],
    distanceM: ["Distancia (m)", "Distance (m)"],
    gaitSeconds: ["Tiempo por aire (s)", "Time per gait (s)"],
    gaitMetres: ["Distancia por aire (m)", "Distance per gait (m)"],
    topSpeed: ["Velocidad máxima", "Top speed"],
    points: ["Recorrido", "Track"],
  },
  value: {
    walk: ["Paso", "Walk"],
    trot: ["Trote", "Trot"],
    canter: ["Galope", "Canter"],
    morning: ["Mañana", "Morning"],
    midday: ["Mediodía", "Midday"],
    afternoon: ["Tarde", "Afternoon"],
    night: ["Noche", "Night"],
  },
  refusal: {
    rations_differ: [
      "Este caballo ya tenía ración, y no coincide con la tuya. Revisa las cantidades.",
      "This horse already had a board, and it differs from yours. Check the amounts.",
    ],
    gaits_do_not_sum: [
      "Los tiempos de paso, trote y galope tienen que sumar la duración.",
      "The walk, trot and canter times must add up to the duration.",
    ],
    route_too_long: ["Una ruta no puede durar más de 48 horas.", "A ride cannot last more than 48 hours."],
    route_too_fast: [
      "Es demasiada distancia para ese tiempo. Revisa los minutos y los kilómetros.",
      "That is too far for that time. Check the minutes and the kilometres.",
    ],
    not_gpx: [
      "Este archivo no es un GPX. Exporta la ruta en formato GPX y vuelve a intentarlo.",
      "This file is not GPX. Export the ride as GPX and try again.",
    ],
    gpx_without_track: ["Este GPX no tiene ningún recorrido.", "This GPX file has no track in it."],
    gpx_partly_timed: [
      "Al principio o al final de un tramo de este GPX faltan horas (puntos sin hora: {{untimed}}), así que no se puede medir entero. Exporta de nuevo la actividad grabada.",
      "Times are missing at the start or end of a segment of this GPX file (points with none: {{untimed}}), so it cannot be measured whole. Export the recorded activity again.",
    ],
    gpx_too_fast: [
      "Según sus horas, buena parte de este GPX va más rápido que un caballo, así que no se puede medir.",
      "By its times, much of this GPX file goes faster than a horse can, so it cannot be measured.",
    ],
    gpx_without_times: [
      "Este GPX no tiene horas, así que no se pueden calcular la velocidad ni los aires. Exporta la actividad grabada, no el itinerario.",
      "This GPX file has no times, so speed and gaits cannot be worked out. Export the recorded activity, not the planned ride.",
    ],
    permission_denied: [
      "Falta un permiso del dispositivo. Actívalo en los ajustes.",
      "A device permission is missing. Turn it on in the settings.",
    ],
    reader_forgotten: [
      "Este navegador no recuerda el lector al recargar. Vuelve a buscarlo.",
      "This browser does not remember the reader after a reload. Search for it again.",
    ],
    location_off: [
      "La ubicación del dispositivo está apagada. Enciéndela y vuelve a intentarlo.",
      "This device's location is switched off. Switch it on and try again.",
    ],
    location_approximate: [
      "Con la ubicación aproximada no se puede grabar la ruta. Activa la ubicación exacta en los ajustes del móvil.",
      "An approximate location cannot record a ride. Turn on precise location in the phone's settings.",
    ],
    not_iso_chip: [
      "El lector ha enviado algo que no es un chip de 15 dígitos. Vuelve a pasarlo.",
      "The reader sent something that is not a 15-digit chip. Scan again.",
    ],
    bluetooth_off: [
      "El Bluetooth está apagado. Enciéndelo y vuelve a intentarlo.",
      "Bluetooth is switched off. Switch it on and try again.",
    ],
    reader_unreachable: [
      "No se puede conectar con el lector. Enciéndelo y acércalo.",
      "The reader cannot be reached. Switch it on and bring it closer.",
    ],
    reader_unsupported: [
      "Este aparato no envía lecturas de una forma conocida. Si tiene modo teclado, actívalo y lee el chip en el buscador.",
      "This device does not send readings in a known way. If it has a keyboard mode, turn that on and scan into the search box.",
    ],
    subscription_lapsed: [
      "La suscripción de la clínica ha vencido: puedes consultar y exportar, pero no guardar cambios.",
      "The clinic's subscription has lapsed: you can read and export, but not save changes.",
    ],
  },
} as const satisfies Words;
