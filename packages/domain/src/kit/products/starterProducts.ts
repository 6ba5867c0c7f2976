// Common substances, from memory and unchecked. There are no doses or withdrawal periods: those belong to the label.
import type { Phrase } from "../../language/phrases";
import type { Stored } from "../../model/entities";

type Classes = Partial<Pick<Stored<"product">, "antibioticClass" | "competitionClass" | "foodClass" | "narcotic">>;

const CONTROLLED: Classes = { competitionClass: "fei_controlled" };
const UNLISTED: Classes = { competitionClass: "fei_unlisted" };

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
     Xilacina/Xylazine Butorfanol/Butorphanol Ketamina/Ketamine Lidocaína/Lidocaine Mepivacaína/Mepivacaine Clenbuterol`,
  ],
  [{ ...CONTROLLED, foodClass: "food_essential" }, "Triamcinolona/Triamcinolone Acepromacina/Acepromazine Diazepam"],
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
  [{}, "Altrenogest Cloprostenol hCG Deslorelina/Deslorelin Oxitocina/Oxytocin"],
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
