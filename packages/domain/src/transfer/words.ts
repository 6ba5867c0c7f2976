import type { Words } from "../language/phrases";

export const transferWords = {
  entity: {
    erasure: ["Supresión de datos", "Data erasure"],
    openingDebt: ["Deuda anterior", "Opening debt"],
    invoiceSeal: ["Sello de factura", "Invoice seal"],
    restoration: ["Restauración del servidor", "Server restore"],
    invoiceCopy: ["Copia sellada de factura", "Sealed invoice copy"],
  },
  field: {
    otherContacts: ["Otros teléfonos y correos", "Other phones and emails"],
    reference: ["Factura del programa anterior", "Earlier program's invoice"],
    rewrittenGroups: ["Grupos reescritos", "Rewritten groups"],
    seal: ["Sello", "Seal"],
    sealKey: ["Clave del sello", "Seal key"],
    invoiceJson: ["Contenido de la factura", "Invoice content"],
    taxRecords: ["Registros de facturación", "Tax records"],
  },
  value: {},
  refusal: {
    unreadable_table: [
      "No se puede leer este archivo. Guárdalo como CSV, Excel, ODS o vCard, sin contraseña.",
      "This file cannot be read. Save it as CSV, Excel, ODS or vCard, with no password.",
    ],
    unreadable_contact: [
      "No se puede leer el contacto que empieza en la línea {{line}}.",
      "The contact that begins on line {{line}} cannot be read.",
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
    horse_without_name: [
      "Falta el nombre del caballo, así que solo entra su propietario.",
      "The horse has no name, so only its owner comes in.",
    ],
    row_without_name: ["Falta el nombre.", "The name is missing."],
    owner_without_name: [
      "Falta el nombre del propietario, así que sus datos no se importan.",
      "The owner's name is missing, so their details are not imported.",
    ],
    code_without_yard: [
      "Falta el nombre de la cuadra, así que su código no se importa.",
      "The yard's name is missing, so its code is not imported.",
    ],
    debt_may_repeat: [
      "«{{name}}» tiene deudas con número de factura y sin él, y se suman. Si son el mismo dinero, borra la repetida en su cuenta.",
      "“{{name}}” has debts with and without an invoice number, and they add up. If they are the same money, delete the repeat on their account.",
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
    row_joined: ["Se toma por «{{name}}», que conserva sus datos.", "Taken to be “{{name}}”, whose details stand."],
    row_updated: [
      "Se toma por «{{name}}», que recibe los datos del archivo.",
      "Taken to be “{{name}}”, who takes the file's details.",
    ],
    row_kept_apart: [
      "Se parece a «{{name}}», pero entra como ficha aparte.",
      "It looks like “{{name}}”, but comes in as a separate record.",
    ],
    row_may_correct: [
      "Puede ser una corrección de «{{name}}». La fila se queda fuera hasta que respondas.",
      "It may be a correction of “{{name}}”. The row is left out until you answer.",
    ],
    imported_before: ["«{{name}}» ya se importó.", "“{{name}}” was imported before."],
    merged_since: [
      "Ya se importó, y después se unió a «{{name}}».",
      "It was imported before, and has since been merged into “{{name}}”.",
    ],
    deleted_since: [
      "«{{name}}» se borró después de importarse, y no vuelve a entrar.",
      "“{{name}}” was deleted after an import, and does not come back.",
    ],
    erased_since: [
      "Los datos de «{{name}}» se suprimieron, y no vuelven a entrar.",
      "“{{name}}” had their data erased, and does not come back.",
    ],
    code_shared: [
      "«{{name}}» tiene el mismo. Entran por separado: comprueba de quién es.",
      "“{{name}}” has the same one. They come in separately: check whose it is.",
    ],
    code_not_added: [
      "{{value}} ya es de «{{name}}», así que no se añade.",
      "{{value}} already belongs to “{{name}}”, so it is not added.",
    ],
    later_date_stands: [
      "«{{name}}» tiene dos fechas para este cuidado. Vale la más reciente, {{day}}.",
      "“{{name}}” has two dates for this care. The later one stands: {{day}}.",
    ],
    stock_not_added: [
      "Este lote ya está en el botiquín, y su cantidad no se suma.",
      "This batch is already in the kit, and its quantity is not added.",
    ],
    row_of_totals: ["Parece una fila de totales.", "It looks like a row of totals."],
    row_above_headings: ["Está por encima de los encabezados.", "It is above the headings."],
    co_owner_row: ["Se toma por otro propietario de «{{name}}».", "Taken to be another owner of “{{name}}”."],
    shares_assumed: [
      "Faltan porcentajes de «{{name}}», así que el resto se reparte a partes iguales.",
      "Some shares of “{{name}}” are not given, so the rest is split equally.",
    ],
    shares_left_out: [
      "Los porcentajes de «{{name}}» no suman 100 o falta un propietario. Queda a nombre del primero.",
      "The shares of “{{name}}” do not make 100, or an owner is missing. It stays in the first owner's name.",
    ],
    owners_stand: [
      "«{{name}}» ya tiene otros propietarios, que se mantienen. Cámbialos en su ficha.",
      "“{{name}}” already has other owners, who stand. Change them on its record.",
    ],
    debt_below_zero: [
      "Un saldo a favor del cliente no se importa. Anótalo en su cuenta como entrega a cuenta.",
      "A balance in the client's favour is not imported. Record it on their account as a deposit.",
    ],
    note_without_horse: [
      "No hay ningún caballo con estos datos. Importa primero los caballos.",
      "No horse has these details. Import the horses first.",
    ],
    note_of_several_horses: [
      "Hay varios caballos con este nombre. Añade su microchip o su propietario.",
      "Several horses have this name. Add its microchip or its owner.",
    ],
    note_unreadable: [
      "Falta el texto de la nota, o no se puede leer su fecha o su microchip.",
      "The note has no text, or its date or microchip cannot be read.",
    ],
    job_interrupted: [
      "El servidor se detuvo antes de terminar. Vuelve a intentarlo: no se duplicará nada.",
      "The server stopped before it finished. Try again: nothing will be duplicated.",
    ],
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
