// The built-in consents. A line that starts with "# " is a heading. No lawyer or veterinary college has reviewed them.
import type { Phrase } from "../language/phrases";

const DECLARATION: Phrase = [
  `# Declaración
Soy mayor de edad y propietario de {caballo}, o actúo con su autorización. He comunicado las enfermedades, reacciones y tratamientos del animal que conozco. He leído este documento, he podido preguntar y entiendo que no se puede garantizar el resultado. Asumo el coste del procedimiento y de sus posibles complicaciones. Puedo retirar mi consentimiento en cualquier momento antes de que empiece.`,
  `# Declaration
I am of legal age and own {horse}, or act with the owner's authority. I have reported the illnesses, reactions and treatments of the animal that I know of. I have read this document, I have been able to ask questions, and I understand that no result can be guaranteed. I accept the cost of the procedure and of any complications. I may withdraw my consent at any time before it begins.`,
];

const declared = (es: string, en: string): Phrase => [`${es}\n${DECLARATION[0]}`, `${en}\n${DECLARATION[1]}`];

export const CONSENT_WORDINGS = {
  sedation: declared(
    `# Autorización
Autorizo a {veterinario}, de {clinica}, a sedar o anestesiar a {caballo} para el procedimiento indicado, y a tomar las medidas urgentes que su vida o su bienestar exijan.
# Riesgos
Incluso en un animal sano puede haber reacciones al fármaco, pérdida de equilibrio y caídas, movimientos bruscos, inflamación de la vena, cólico u obstrucción del esófago. La anestesia general añade el riesgo de lesiones musculares o nerviosas, fracturas al levantarse, parada cardiorrespiratoria y muerte.
# Alternativas
Se me han explicado la sujeción sin fármacos, el aplazamiento y el traslado a un hospital, con sus ventajas y sus riesgos.
# Cuidados
Mantendré al animal vigilado, en un lugar seguro y sin comida hasta que esté del todo despierto. No se montará ni viajará hasta que el veterinario lo indique. Los fármacos pueden dar positivo en un control antidopaje y tener tiempo de espera para el consumo humano.`,
    `# Authorisation
I authorise {vet}, of {clinic}, to sedate or anaesthetise {horse} for the procedure stated, and to take any urgent measures that its life or welfare requires.
# Risks
Even a healthy animal may react to the drug, lose its balance and fall, move suddenly, or develop an inflamed vein, colic or choke. General anaesthesia adds the risk of muscle or nerve injury, fractures on standing up, cardiac or respiratory arrest, and death.
# Alternatives
Restraint without drugs, postponement and referral to a hospital have been explained to me, with their benefits and risks.
# Aftercare
I will keep the animal watched, in a safe place and without food until it is fully awake. It will not be ridden or transported until the vet says so. The drugs may show in an anti-doping test and may carry a withdrawal period for human consumption.`,
  ),
  surgery: declared(
    `# Autorización
Autorizo a {veterinario}, de {clinica}, a operar a {caballo} según se indica, con la sedación o anestesia necesaria, y a modificar la técnica si lo encontrado durante la intervención lo exige.
# Riesgos
Toda cirugía puede causar hemorragia, inflamación, infección, apertura de la herida, cólico, tétanos o laminitis, además de los riesgos de la anestesia, que incluyen fracturas y la muerte. La castración es irreversible y puede complicarse con infección del cordón, hidrocele, peritonitis o salida de intestino por la herida, que es una urgencia vital. No siempre elimina la conducta de entero, y el animal puede seguir siendo fértil durante semanas.
# Alternativas
Se me han explicado el tratamiento conservador, no intervenir y operar en un hospital, donde hay más medios que en el campo.
# Cuidados
Seguiré la pauta de medicación, curas y ejercicio. Avisaré de inmediato si hay sangrado continuo, fiebre, dolor o tejido que asome por la herida. Si el animal está asegurado, me corresponde avisar a la aseguradora.`,
    `# Authorisation
I authorise {vet}, of {clinic}, to operate on {horse} as stated, with the sedation or anaesthesia needed, and to change the technique if what is found during the operation requires it.
# Risks
Any surgery may cause bleeding, swelling, infection, wound breakdown, colic, tetanus or laminitis, besides the risks of anaesthesia, which include fractures and death. Castration cannot be reversed and may lead to infection of the cord, hydrocele, peritonitis or intestine coming through the wound, which is life-threatening. It does not always end stallion behaviour, and the animal may stay fertile for weeks.
# Alternatives
Conservative treatment, not operating, and operating in a hospital, which is better equipped than the field, have been explained to me.
# Aftercare
I will follow the plan for medicines, wound care and exercise. I will call at once if there is steady bleeding, fever, pain or tissue showing at the wound. If the animal is insured, it is for me to tell the insurer.`,
  ),
  dentistry: declared(
    `# Autorización
Autorizo a {veterinario}, de {clinica}, a explorar y tratar la boca de {caballo} con abrebocas e instrumental manual o motorizado, y con la sedación y anestesia local necesarias. Cualquier extracción no indicada aquí se me consultará antes.
# Riesgos
Puede haber heridas en encías, lengua o mejillas, molestias al masticar durante unos días, daño de la pulpa o fractura de un diente. Una extracción puede causar hemorragia, restos de raíz, infección, sinusitis, fístula o, rara vez, fractura del hueso. La sedación puede provocar caídas, cólico, obstrucción del esófago y, de forma excepcional, reacciones graves.
# Alternativas
Se me han explicado la revisión periódica sin tratar, el tratamiento en varias sesiones y la derivación a un especialista.
# Cuidados
El animal no comerá hasta estar del todo despierto ni llevará embocadura durante el tiempo que se me indique. Avisaré si deja de comer o tiene mal olor, secreción nasal o hinchazón.`,
    `# Authorisation
I authorise {vet}, of {clinic}, to examine and treat the mouth of {horse} with a speculum and hand or power instruments, and with the sedation and local anaesthesia needed. I will be asked before any extraction that is not stated here.
# Risks
There may be wounds to the gums, tongue or cheeks, discomfort in chewing for some days, pulp damage or a fractured tooth. An extraction may cause bleeding, retained root fragments, infection, sinusitis, a fistula or, rarely, a fractured bone. Sedation may cause falls, colic, choke and, exceptionally, serious reactions.
# Alternatives
Regular checks without treatment, treatment over several sessions and referral to a specialist have been explained to me.
# Aftercare
The animal will not eat until it is fully awake, nor wear a bit for as long as I am told. I will call if it stops eating or has bad breath, nasal discharge or swelling.`,
  ),
  breeding: declared(
    `# Autorización
Autorizo a {veterinario}, de {clinica}, a realizar en {caballo} los procedimientos reproductivos indicados, con las palpaciones y ecografías rectales, los tratamientos hormonales y la sedación que requieran durante esta temporada.
# Riesgos
La exploración rectal puede causar un desgarro del recto, poco frecuente pero que puede ser mortal. También puede haber inflamación o infección del útero, reacciones a las hormonas, lesiones durante la sujeción o la recogida de semen y transmisión de enfermedades venéreas. Una gestación puede ser gemelar o perderse, y reducir un gemelo puede hacer que se pierdan los dos.
# Alternativas
Se me han explicado las otras técnicas posibles, esperar a otro ciclo y acudir a un centro de reproducción.
# Resultados
No se garantiza la gestación ni un potro vivo. La clínica no responde de la calidad del semen o los embriones de terceros. Los trámites ante el libro genealógico me corresponden.`,
    `# Authorisation
I authorise {vet}, of {clinic}, to carry out on {horse} the breeding procedures stated, with the rectal palpations and scans, hormone treatments and sedation that they require during this season.
# Risks
Rectal examination may tear the rectum, which is uncommon but can be fatal. There may also be inflammation or infection of the uterus, reactions to hormones, injury during restraint or semen collection, and venereal disease. A pregnancy may be twin or be lost, and reducing one twin may lose both.
# Alternatives
The other possible techniques, waiting for another cycle and going to a breeding centre have been explained to me.
# Results
Neither a pregnancy nor a live foal is guaranteed. The clinic is not answerable for the quality of semen or embryos from others. Dealings with the studbook are my responsibility.`,
  ),
  euthanasia: [
    `# Autorización
Solicito y autorizo a {veterinario}, de {clinica}, a practicar la eutanasia de {caballo} por el motivo indicado, con un método que le evite dolor y angustia.
# Información recibida
Se me han explicado el diagnóstico, el pronóstico y las alternativas, incluidos los cuidados paliativos y una segunda opinión. Entiendo que es irreversible, que el animal puede caer bruscamente y que puede haber movimientos reflejos después de perder la consciencia.
# Después
El cuerpo contendrá fármacos peligrosos: no puede destinarse al consumo humano ni animal, y lo mantendré fuera del alcance de otros animales hasta que lo retire un gestor autorizado. Me corresponde comunicar la muerte y entregar el DIE a la autoridad y, si hay seguro, avisar antes a la aseguradora, que puede exigir una necropsia.
# Declaración
Soy mayor de edad y propietario del animal, o actúo con la autorización de todos sus propietarios. He leído este documento, he podido preguntar y asumo el coste de la eutanasia y de la retirada.`,
    `# Authorisation
I ask and authorise {vet}, of {clinic}, to euthanise {horse} for the reason stated, by a method that spares it pain and distress.
# Information received
The diagnosis, the prognosis and the alternatives, including palliative care and a second opinion, have been explained to me. I understand that this cannot be undone, that the animal may fall suddenly, and that there may be reflex movements after it loses consciousness.
# Afterwards
The body will contain dangerous drugs: it cannot be used as food for people or animals, and I will keep other animals from it until a licensed collector removes it. It is for me to report the death and hand the passport (DIE) to the authority and, if the animal is insured, to tell the insurer beforehand, who may require a post-mortem.
# Declaration
I am of legal age and own the animal, or act with the authority of all its owners. I have read this document, I have been able to ask questions, and I accept the cost of the euthanasia and the removal.`,
  ],
  food_chain: [
    `# Conformidad
{veterinario}, de {clinica}, me ha informado de que {caballo} necesita un tratamiento no permitido en animales destinados al consumo humano. Acepto que quede excluido de la cadena alimentaria.
# Consecuencias
La exclusión es irreversible y obliga también a los futuros propietarios: el animal no podrá sacrificarse nunca para consumo humano. Se me han explicado los tratamientos alternativos que no la exigen, si los hay.
# Anotación
Este escrito no sustituye a la anotación que el veterinario hace en el DIE ni a su comunicación a la autoridad. Me comprometo a presentar el DIE para ello y a informar de la exclusión a quien adquiera o cuide al animal.
# Declaración
Soy mayor de edad y propietario del animal, o actúo con la autorización de su propietario. He leído este documento y he podido preguntar.`,
    `# Agreement
{vet}, of {clinic}, has told me that {horse} needs a treatment that is not allowed in animals intended for human consumption. I agree to its exclusion from the food chain.
# Consequences
The exclusion cannot be reversed and binds future owners too: the animal may never be slaughtered for human consumption. Any alternative treatments that do not require it have been explained to me.
# Recording it
This paper does not replace the entry that the vet makes in the passport (DIE), nor its notification to the authority. I undertake to present the passport for that purpose, and to tell whoever buys or keeps the animal.
# Declaration
I am of legal age and own the animal, or act with its owner's authority. I have read this document and I have been able to ask questions.`,
  ],
  data_protection: [
    `# Responsable y finalidad
{clinica}, cuyos datos figuran en el encabezado, trata mis datos de identificación, contacto y pago para atender a mis animales, llevar su historia clínica, emitir recetas, documentos y facturas, y avisarme de sus citas y cuidados.
# Base jurídica y conservación
El tratamiento se basa en el contrato de servicios veterinarios y en las obligaciones legales de la clínica. Los datos se conservan mientras dure la relación y, después, durante los plazos que exigen las normas sanitarias y fiscales.
# Destinatarios
Se comunican, cuando hace falta, a las autoridades sanitarias y tributarias, a laboratorios, hospitales y bancos, y a los proveedores que tratan datos por cuenta de la clínica. Quien tenga el código de un documento firmado puede ver ese documento.
# Derechos
Puedo pedir a la clínica el acceso, la rectificación, la supresión, la limitación y la portabilidad de mis datos, oponerme a su tratamiento y reclamar ante la Agencia Española de Protección de Datos.
# Declaración
He leído esta información. Consiento que la historia de {caballo} se comparta con las personas que yo indique, y puedo retirar este consentimiento cuando quiera.`,
    `# Controller and purpose
{clinic}, whose details are in the letterhead, processes my identity, contact and payment data to care for my animals, keep their clinical records, issue prescriptions, documents and invoices, and remind me of their appointments and care.
# Legal basis and retention
The processing rests on the contract for veterinary services and on the clinic's legal duties. The data are kept while the relationship lasts and then for the periods that health and tax rules require.
# Recipients
Where needed, they are passed to health and tax authorities, to laboratories, hospitals and banks, and to suppliers who process data on the clinic's behalf. Whoever holds the code of a signed document can see that document.
# Rights
I may ask the clinic for access to my data and for their correction, erasure, restriction or portability, object to their processing, and complain to the Spanish Data Protection Agency (AEPD).
# Declaration
I have read this information. I consent to the records of {horse} being shared with the people I name, and I may withdraw this consent at any time.`,
  ],
} as const satisfies Record<string, Phrase>;
