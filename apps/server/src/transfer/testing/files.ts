import { unzipSync } from "fflate";

export function importFile(caller, content, query = "", name = "datos.csv", path = "/imports") {
  const form = new FormData();
  form.append("file", new Blob([content]), name);
  return caller.call("POST", path + query, form);
}

/** An export's entries, as buffers by name. */
export const unzipped = (bytes) =>
  Object.fromEntries(Object.entries(unzipSync(bytes)).map(([name, content]) => [name, Buffer.from(content)]));

/** Distinct horses, ten to an owner and a hundred to a yard. */
export function horseRows(count) {
  const row = (_, at) =>
    `Caballo ${at};${724098100000001 + at};yegua;03/04/2015;Cliente ${Math.floor(at / 10)};Cuadra ${Math.floor(at / 100)};05/06/2020`;
  return [
    "Nombre;Microchip;Sexo;Nacimiento;Propietario;Cuadra;Última vacuna",
    ...Array.from({ length: count }, row),
  ].join("\n");
}
