import type { BlankValues } from "../documents/blanks";
import { compose } from "../documents/composing";
import { templatesOf } from "../documents/templates";
import { newVerifyCode } from "../documents/verifyCode";
import type { Reader } from "../model/rules";
import { create, type Patch, type Write } from "../model/writes";
import { signatureFrom } from "../paper/signature";
import { VETS } from "./team";
import type { SampleStep, World } from "./world";

const [VET] = VETS;

/** An invented signature: a run of loops. */
export const scribble = (loops: number) =>
  signatureFrom([
    {
      points: Array.from({ length: loops * 12 }, (_, step) => ({
        x: 40 + step * 3 + 14 * Math.cos(step / 1.9),
        y: 80 + (step < 14 ? 40 : 16) * Math.sin(step / 1.9) - step / 4,
      })),
    },
  ]);

async function paper(
  world: World,
  read: Reader,
  horseIndex: number,
  key: string,
  typed: BlankValues,
  state: Patch<"document">,
): Promise<Write[]> {
  const { clinicId, language } = world.options;
  const [clinic, horse] = [await read.get("clinic", clinicId), await read.get("horse", world.id("horse", horseIndex))];
  const template = (await templatesOf(read)).find((each) => each.key === key);
  if (!clinic || !horse || !template) return [];
  const values = { attendingVet: VET, licence: clinic.licenceNo ?? "4100000", ...typed };
  const draft = await compose(read, { clinic, template, horse, language }, values);
  const owner = await read.get("client", horse.clientId ?? "");
  const signing: Patch<"document"> =
    template.signers === "vet"
      ? { vetSignature: scribble(5), vetSignerName: VET }
      : { signature: scribble(7), signerName: owner?.name, signerTaxId: owner?.taxId, signerCapacity: "owner" };
  const signed = state.signedAt && { ...signing, verifyCode: newVerifyCode(), receivedAt: state.signedAt };
  return [create("document", { id: world.id("document", `${key}-${horseIndex}`), ...draft, ...signed, ...state })];
}

export function* documentsChapter(world: World): Iterable<SampleStep> {
  const step = (daysAgo: number, horse: number, key: string, typed: BlankValues, status: "signed" | "to_sign") => {
    const at = world.at(-daysAgo, "10:15");
    const state = { status, signedAt: status === "signed" ? at : undefined };
    return { at, act: (read: Reader) => paper(world, read, horse, key, typed, state) };
  };
  const findings = world.say([
    "Constantes normales. Sin signos de enfermedad infecciosa o contagiosa.",
    "Normal vital signs. No sign of infectious or contagious disease.",
  ]);
  const examinedOn = world.day(-3).split("-").reverse().join("/");
  yield step(
    9,
    0,
    "dentistry",
    { procedure: world.say(["Nivelación dental", "Floating"]), estimate: "115 €" },
    "signed",
  );
  yield step(3, 5, "health_cert", { examinedOn, findings }, "signed");
  yield step(1, 8, "surgery", { procedure: world.say(["Castración", "Castration"]), estimate: "420 €" }, "to_sign");
  yield {
    at: world.at(-30, "18:00"),
    act: () => [
      create("documentTemplate", {
        id: world.id("documentTemplate", 0),
        name: "Consentimiento: infiltración articular",
        nameEn: "Consent: joint injection",
        wordingEs:
          "# Autorización\nAutorizo a {veterinario} a infiltrar a {caballo}.\n# Riesgos\nSe me han explicado los riesgos de inflamación, infección de la articulación y laminitis.",
        wordingEn:
          "# Authorisation\nI authorise {vet} to inject a joint of {horse}.\n# Risks\nThe risks of a flare, joint infection and laminitis have been explained to me.",
      }),
    ],
  };
}
