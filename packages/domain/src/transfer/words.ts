import type { Words } from "../language/phrases";

export const transferWords = {
  entity: {
    erasure: ["Supresión de datos", "Data erasure"],
    invoiceSeal: ["Sello de factura", "Invoice seal"],
    restoration: ["Restauración del servidor", "Server restore"],
    invoiceCopy: ["Copia sellada de factura", "Sealed invoice copy"],
  },
  field: {
    rewrittenGroups: ["Grupos reescritos", "Rewritten groups"],
    seal: ["Sello", "Seal"],
    sealKey: ["Clave del sello", "Seal key"],
    invoiceJson: ["Contenido de la factura", "Invoice content"],
    taxRecords: ["Registros de facturación", "Tax records"],
  },
  value: {},
  refusal: {
    unreadable_table: [
      "No se puede leer este archivo. Guárdalo como CSV o como Excel (.xlsx), sin contraseña.",
      "This file cannot be read. Save it as CSV or as Excel (.xlsx), with no password.",
    ],
    empty_table: ["El archivo está vacío.", "The file is empty."],
    unclosed_quote: [
      "En la fila {{line}} se abren unas comillas que no se cierran.",
      "Row {{line}} opens a quotation mark that is never closed.",
    ],
    table_too_large: [
      "El archivo es demasiado grande: caben {{rows}} filas y {{columns}} columnas. Divídelo en varios.",
      "The file is too large: the limit is {{rows}} rows and {{columns}} columns. Split it in parts.",
    ],
    no_name_column: [
      "No se encuentra la columna del nombre. Elige cuál es, o añade una fila de encabezados.",
      "There is no name column. Choose it, or add a row of headings.",
    ],
    row_without_name: ["Falta el nombre.", "The name is missing."],
    owner_without_name: [
      "Falta el nombre del propietario, así que sus datos no se importan.",
      "The owner's name is missing, so their details are not imported.",
    ],
    too_many_cells: [
      "Tiene más celdas que encabezados: puede que un valor lleve una coma sin comillas.",
      "It has more cells than headings: a value may hold a separator outside quotation marks.",
    ],
    ruined_number: [
      "La hoja de cálculo ha redondeado este número y se han perdido cifras. Pon la columna en formato Texto y escríbelo de nuevo.",
      "The spreadsheet rounded this number and digits were lost. Format the column as Text and type it again.",
    ],
    lost_zeros: [
      "Un microchip tiene 15 cifras. Puede que la hoja haya quitado los ceros iniciales: pon la columna en formato Texto.",
      "A microchip has 15 digits. The spreadsheet may have dropped leading zeros: format the column as Text.",
    ],
    ambiguous_number: [
      "No se sabe si son miles o decimales. Escríbelo como 1250 o como 1,25.",
      "This could be thousands or decimals. Write it as 1250 or as 1.25.",
    ],
    ambiguous_sex: ["Escribe yegua, entero o castrado.", "Write mare, stallion or gelding."],
    month_first_dates: [
      "Las fechas de esta columna parecen llevar el mes delante. Escríbelas como día/mes/año.",
      "This column's dates seem to have the month first. Write them as day/month/year.",
    ],
    code_of_another_horse: ["Este código ya es de {{horse}}.", "This code already belongs to {{horse}}."],
    price_kept: [
      "Ya tiene otro precio en el catálogo, que se mantiene.",
      "It already has another price in the catalogue, which stands.",
    ],
    medicine_left_out: [
      "Un medicamento solo entra si todos sus datos se leen bien.",
      "A medicine comes in only when all of its values can be read.",
    ],
    client_erased: ["Los datos de este cliente se han suprimido.", "This client's data has been erased."],
    erasure_before_billing: [
      "Tiene trabajo sin facturar. Factúralo o bórralo antes de suprimir sus datos.",
      "They have unbilled work. Invoice it or delete it before erasing their data.",
    ],
    broken_seal: [
      "Esta copia de la factura no coincide con el sello del servidor.",
      "This copy of the invoice does not match the server's seal.",
    ],
    number_reissued: [
      "El número {{number}} se ha vuelto a usar tras la restauración. Guarda esta copia y consulta a tu asesor.",
      "Number {{number}} was used again after the restore. Keep this copy and ask your accountant.",
    ],
    sign_ups_closed: [
      "Este servidor solo admite cuentas con invitación. Abre el enlace que te han enviado.",
      "This server takes new accounts by invitation only. Open the link that you were sent.",
    ],
  },
} as const satisfies Words;
