// The practice as its old spreadsheet has it. Everything here is invented.
import { HORSES, OWNERS } from "../support/yard";

export const VET = { name: "Lucía Prueba", email: "lucia@example.com" };
export const ASSISTANT = { name: "Nuria Ortega", email: "nuria@example.com" };
export const OWNER = { name: "Marta Ruiz", email: "marta@example.com" };
export const VACCINE_CODE = "(01)09520001000010(10)V2741(17)280331";

const BREEDER = "Carmen Soto";
export const MARES = "Bulería Caña Farruca Granaína Malagueña Petenera Rondeña Saeta Soleá".split(" ");

const nif = (number) => `${number}${"TRWAGMYFPDXBNJZSQVHLCKE"[number % 23]}`;
const chip = (at) => `9990101100123${10 + at}`;
const STUD = [BREEDER, "Yeguada El Pino", "ES410000000002"];

export const SHEETS = [
  {
    name: "Clientes",
    rows: [
      ["Cliente", "NIF", "Dirección", "Teléfono", "IBAN"],
      ...[...OWNERS, BREEDER].map((name, at) => [
        name,
        nif(12345678 + at),
        `Calle Inventada ${at + 2}, Sevilla`,
        `500 000 00${at}`,
        "ES1099990001410000000002",
      ]),
    ],
  },
  {
    name: "Caballos",
    rows: [
      ["Caballo", "Microchip", "Sexo", "Propietario", "Cuadra", "REGA", "Última vacuna"],
      // They go to the owners in turn, so Marta and Pablo have three each, and the others two.
      ...HORSES.map((name, at) => [
        name,
        chip(at),
        name.endsWith("a") ? "yegua" : "castrado",
        OWNERS[at % OWNERS.length],
        "Hípica Los Olivos",
        "ES410000000001",
        "08/05/2026",
      ]),
      ...[...MARES, "Zambra"].map((name, at) => [name, chip(20 + at), "yegua", ...STUD]),
      ["Hechicero", chip(40), "entero", ...STUD],
    ],
  },
  {
    name: "Precios",
    rows: [
      ["Servicio", "Precio", "Precio 2"],
      ["Desplazamiento", 42],
      ["Kilometraje", 0.45],
      ["Vacunación gripe-tétanos", 45, 38],
      ["Urgencia", 110],
      ["Recargo nocturno o festivo", 60],
      ["Atención de cólico", 90],
      ["Sedación", 25],
      ["Ecografía reproductiva", 35],
      ["Inseminación", 70],
      ["Asistencia al parto", 180],
      ["Examen precompra", 250],
      ["Eutanasia", 120],
    ],
  },
];
