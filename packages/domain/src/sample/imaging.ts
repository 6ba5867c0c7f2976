// Every finding here is invented, and the pictures are drawings.
import { MEDIA_PATH } from "../common/fields";
import type { Phrase } from "../language/phrases";
import { create } from "../model/writes";
import { attachmentWrites } from "../records/entries";
import { pictureId, type RADIOGRAPHS } from "./radiographs";
import { vetOf } from "./team";
import type { SampleStep, World } from "./world";

const LATERAL: Phrase = ["Lateromedial", "Lateromedial"];
const FETLOCK: Phrase = ["Menudillo, mano izquierda", "Fetlock, left fore"];

const STUDIES: { daysAgo: number; region: Phrase; note: Phrase; views: [keyof typeof RADIOGRAPHS, Phrase][] }[] = [
  {
    daysAgo: 150,
    region: ["Menudillo y casco, mano izquierda", "Fetlock and foot, left fore"],
    note: ["Control de temporada, sin hallazgos.", "Start-of-season check, with no findings."],
    views: [
      ["soundFetlock", LATERAL],
      ["foot", ["Casco, lateromedial", "Foot, lateromedial"]],
    ],
  },
  {
    daysAgo: 3,
    region: FETLOCK,
    note: [
      "Efusión articular y pequeño fragmento en el borde dorsoproximal de la primera falange.",
      "Joint effusion, and a small fragment at the dorsoproximal rim of the first phalanx.",
    ],
    views: [
      ["injuredFetlock", LATERAL],
      ["fetlockFromTheFront", ["Dorsopalmar", "Dorsopalmar"]],
    ],
  },
];

/** The lame horse's limb before and after its injury, so that the two can be compared. */
export function* imagingChapter(world: World): Iterable<SampleStep> {
  for (const [index, { daysAgo, region, note, views }] of STUDIES.entries()) {
    const study = {
      id: world.id("imagingStudy", index),
      horseId: world.id("horse", 0),
      at: world.at(-daysAgo, "11:00"),
    };
    const files = views.map(([picture, name]) => ({
      fileUri: MEDIA_PATH + pictureId(world.options.clinicId, picture),
      name: `${world.say(name)}.jpg`,
      fileType: "image/jpeg",
    }));
    yield {
      at: study.at,
      by: vetOf(world, index),
      act: () => [
        create("imagingStudy", { ...study, modality: "xray", region: world.say(region), note: world.say(note) }),
        ...attachmentWrites(study, [], files),
      ],
    };
  }
}
