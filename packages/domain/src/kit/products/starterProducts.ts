// Common substances, from memory and unchecked. There are no doses or withdrawal periods: those belong to the label.
import { fold } from "../../common/search";
import type { Phrase } from "../../language/phrases";
import type { Stored } from "../../model/entities";

type Classes = Partial<
  Pick<
    Stored<"product">,
    "antibioticClass" | "competitionClass" | "foodClass" | "narcotic" | "psychotropic" | "antimicrobial"
  >
>;

const CONTROLLED: Classes = { competitionClass: "fei_controlled", foodClass: "food_allowed" };
const UNLISTED: Classes = { competitionClass: "fei_unlisted", foodClass: "food_allowed" };

/** Each name is Spanish, then English where that differs. */
const GROUPS: [Classes, string][] = [
  [
    { ...CONTROLLED, foodClass: "food_barred" },
    "Fenilbutazona/Phenylbutazone Suxibuzona/Suxibuzone Pergolida/Pergolide",
  ],
  [
    CONTROLLED,
    `Flunixino/Flunixin Meloxicam Ketoprofeno/Ketoprofen Firocoxib Metamizol/Metamizole
     Butilescopolamina/Butylscopolamine Dexametasona/Dexamethasone Detomidina/Detomidine Romifidina/Romifidine
     Xilacina/Xylazine Butorfanol/Butorphanol Lidocaína/Lidocaine Mepivacaína/Mepivacaine Clenbuterol`,
  ],
  [{ ...CONTROLLED, foodClass: "food_essential" }, "Triamcinolona/Triamcinolone Acepromacina/Acepromazine"],
  [{ ...CONTROLLED, psychotropic: true }, "Ketamina/Ketamine"],
  [{ ...CONTROLLED, foodClass: "food_essential", psychotropic: true }, "Diazepam"],
  [{ psychotropic: true }, "Midazolam Buprenorfina/Buprenorphine Pentobarbital"],
  [{ antimicrobial: true }, "Imidocarb"],
  [
    UNLISTED,
    `Omeprazol/Omeprazole Ivermectina/Ivermectin Moxidectina/Moxidectin Pirantel/Pyrantel Prazicuantel/Praziquantel
     Fenbendazol/Fenbendazole`,
  ],
  [{ ...CONTROLLED, antibioticClass: "ema_d" }, "Bencilpenicilina_procaína/Procaine_benzylpenicillin"],
  [
    { ...UNLISTED, antibioticClass: "ema_d" },
    "Trimetoprima-sulfadiazina/Trimethoprim-sulfadiazine Oxitetraciclina/Oxytetracycline Doxiciclina/Doxycycline",
  ],
  [{ ...UNLISTED, antibioticClass: "ema_d", foodClass: "food_barred" }, "Metronidazol/Metronidazole"],
  [{ ...UNLISTED, antibioticClass: "ema_c" }, "Gentamicina/Gentamicin"],
  [{ ...UNLISTED, antibioticClass: "ema_b" }, "Ceftiofur Enrofloxacino/Enrofloxacin"],
  [{ ...UNLISTED, antibioticClass: "ema_a", foodClass: "food_barred" }, "Rifampicina/Rifampicin"],
  [{ foodClass: "food_allowed" }, "Altrenogest Cloprostenol hCG Deslorelina/Deslorelin Oxitocina/Oxytocin"],
  [{ narcotic: true }, "Morfina/Morphine Metadona/Methadone"],
  [{ competitionClass: "fei_banned", foodClass: "food_barred" }, "Estanozolol/Stanozolol"],
];

export interface StarterProduct {
  name: Phrase;
  classes: Classes;
}

export const STARTER_PRODUCTS: readonly StarterProduct[] = GROUPS.flatMap(([classes, names]) =>
  names.split(/\s+/).map((pair) => {
    const [es = "", en = es] = pair.replaceAll("_", " ").split("/");
    return { name: [es, en] as const, classes };
  }),
);

/** The longest word of a name, without the last vowel in which languages differ. */
const stemOf = (name: string) =>
  fold(name)
    .split(/[ -]/)
    .reduce((longest, word) => (word.length > longest.length ? word : longest))
    .replace(/[aeo]$/, "");

const STEMS = STARTER_PRODUCTS.map(({ name, classes }) => ({ stems: name.map(stemOf), classes }));

/** The classes of the starter substances that a product names. A combination takes the strictest of each. */
export function classesBySubstance({
  name,
  substance = "",
}: {
  name: string;
  substance?: string | undefined;
}): Classes {
  const text = fold(`${name} ${substance}`);
  const found = STEMS.filter(({ stems }) => stems.some((stem) => text.includes(stem))).map(({ classes }) => classes);
  const strictest = <Name extends keyof Classes>(field: Name, ...order: Classes[Name][]) =>
    order.find((value) => found.some((classes) => (classes[field] ?? "food_unchecked") === value));
  return {
    antibioticClass: strictest("antibioticClass", "ema_a", "ema_b", "ema_c", "ema_d"),
    competitionClass: strictest("competitionClass", "fei_banned", "fei_controlled", "fei_unlisted"),
    foodClass: strictest("foodClass", "food_barred", "food_essential", "food_unchecked", "food_allowed"),
    narcotic: strictest("narcotic", true),
    psychotropic: strictest("psychotropic", true),
    antimicrobial: strictest("antimicrobial", true),
  };
}
