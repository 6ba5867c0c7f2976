// Invented radiographs of a fore limb, as SVG. Every tissue is translucent white, so overlaps brighten as on a film.
import { derivedId } from "../common/ids";

/** An outline, and how thick its dense outer layer is. */
type Bone = readonly [outline: string, cortex: number];

interface View {
  skin: string;
  bones: readonly Bone[];
  /** Tendons, and the dense bone under a joint. */
  details: string;
  metal?: string;
}

const shade = (path: string, width: number, opacity: number) =>
  `<path d="${path}" fill="none" stroke="#fff" stroke-width="${width}" stroke-linecap="round" stroke-opacity="${opacity}"/>`;

const fetlockFromTheSide = (isInjured: boolean): View => ({
  skin: isInjured
    ? "M305-40C305 150 300 270 270 370C215 440 205 520 222 590C190 700 130 850 70 1040H400C420 900 470 770 540 680C620 610 640 500 610 400C580 290 565 150 565-40Z"
    : "M305-40C305 150 305 280 292 380C268 450 262 520 250 580C205 700 135 850 70 1040H400C420 900 465 770 530 675C595 615 612 510 592 410C572 290 565 150 565-40Z",
  bones: [
    [
      "M325-60C330 120 332 280 322 400C318 430 305 455 303 490A88 88 0 1 0 472 462C455 425 446 390 446 330C446 200 450 60 452-60Z",
      58,
    ],
    ["M447-40L472-40C468 40 462 100 463 140C468 160 448 165 450 140C453 90 449 30 447-40Z", 6],
    ["M474 372C500 385 545 450 550 505C550 535 515 556 476 556C494 510 490 465 466 425C460 405 463 380 474 372Z", 10],
    ["M468 384C494 395 532 455 537 510C535 538 505 560 470 562C488 515 484 470 460 432Z", 6],
    [
      "M291 520C300 565 350 604 410 590C430 584 452 580 460 600C466 628 440 652 410 680C360 740 325 810 312 870C315 920 280 950 235 942C190 932 170 895 188 850C225 770 262 670 266 580C266 550 276 522 291 520Z",
      30,
    ],
    [
      "M166 884C175 935 240 972 300 942C325 930 345 945 338 975C325 1000 300 1030 290 1060H120C135 1000 150 960 150 920C150 900 157 886 166 884Z",
      18,
    ],
    ...(isInjured ? [["M284 492L294 499L291 514L278 512L276 502Z", 8] as const] : []),
  ],
  details:
    shade("M535-20C535 200 545 350 572 470C580 560 520 640 470 720C420 810 385 900 365 1020", 34, 0.1) +
    shade("M490-20C488 150 485 280 482 360", 20, 0.07) +
    shade("M322 500A68 68 0 1 0 455 480", 20, 0.22) +
    shade("M290 550C310 590 355 612 415 601", 14, 0.35) +
    shade("M345 452A52 52 0 0 1 430 450", 5, 0.2),
});

const FETLOCK_FROM_THE_FRONT: View = {
  skin: "M292-40C300 150 292 290 258 400C232 480 235 570 262 650C290 730 296 800 280 880C270 940 250 990 240 1040H560C550 990 530 940 520 880C504 800 510 730 538 650C565 570 568 480 542 400C508 290 500 150 508-40Z",
  bones: [
    [
      "M322-60C330 120 330 250 306 350C292 400 280 425 284 455C294 470 286 500 292 522C320 536 355 530 378 530C388 552 414 552 424 530C450 530 485 536 510 520C515 498 507 470 517 455C520 425 508 400 494 350C470 250 470 120 478-60Z",
      56,
    ],
    ["M352 345C378 360 392 430 390 480C375 500 320 500 300 482C296 430 322 365 352 345Z", 8],
    ["M450 342C424 360 410 430 412 480C428 500 482 500 502 480C506 430 480 362 450 342Z", 8],
    [
      "M284 533C315 546 350 540 372 540C386 564 416 564 430 540C455 540 490 546 518 531C536 560 528 600 505 635C475 690 468 760 476 810C490 840 496 870 484 900C455 915 425 902 400 899C375 902 345 915 316 900C304 870 310 840 324 810C332 760 325 690 296 635C273 600 266 560 284 533Z",
      34,
    ],
    [
      "M306 910C345 926 375 912 400 909C425 912 455 926 494 910C512 945 496 990 492 1060H308C304 990 288 945 306 910Z",
      20,
    ],
  ],
  details:
    shade("M296 552C325 560 350 554 368 555C386 578 416 578 434 555C455 554 480 560 506 551", 16, 0.35) +
    shade("M302 514C330 522 355 518 378 518M424 518C450 518 475 522 500 513", 14, 0.25) +
    shade("M320 926C350 934 378 924 400 921C422 924 450 934 480 926", 12, 0.3) +
    shade("M335 640L392 800M465 640L408 800", 6, 0.08),
};

const FOOT_FROM_THE_SIDE: View = {
  skin: "M470-40C440 110 385 270 320 400C300 420 290 440 280 460L70 810H640C680 760 715 690 705 620C695 560 650 520 640 460C640 330 700 150 760-40Z",
  bones: [
    ["M505-60C480 60 440 180 402 265C385 310 410 355 460 362C510 366 545 330 545 280C560 180 610 50 665-60Z", 32],
    [
      "M380 300C385 350 450 392 520 362C545 345 572 345 578 372C572 410 530 440 510 490C508 550 470 590 415 585C360 575 335 530 352 480C372 430 368 380 364 335C364 315 371 301 380 300Z",
      20,
    ],
    [
      "M328 490C334 540 360 588 425 598C450 602 470 606 480 625C520 635 575 655 590 695C585 725 545 728 500 728C400 734 270 748 172 752C215 680 275 600 300 535C305 510 315 490 328 490Z",
      16,
    ],
    ["M518 532C545 530 565 555 560 580C548 605 510 612 486 598C478 590 484 582 492 574C505 562 510 545 518 532Z", 14],
  ],
  details:
    shade("M290 470L100 795", 40, 0.1) +
    shade("M325 545C345 585 380 608 440 612", 14, 0.35) +
    shade("M270 715C340 690 400 660 455 650", 10, 0.25) +
    shade("M690 0C640 180 600 330 595 480C590 590 540 640 470 680", 30, 0.07),
  metal: shade("M150 815L172 765M225 815L245 762M300 815L316 765", 6, 0.9) + shade("M78 824H632", 28, 0.97),
};

/** The lead letters on the plate: L for the left limb, and DEMO because the picture is not of any horse. */
const MARKERS =
  shade("M60 60V120H98", 11, 0.95) +
  shade(
    "M620 930V960H628A15 15 0 0 0 628 930ZM676 930H656V960H676M656 945H672M688 960V930L701 950L714 930V960M740 930A14 15 0 1 0 740.1 930Z",
    4,
    0.7,
  );

export const FILM = { width: 800, height: 1000 };

const sheet = (shapes: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${FILM.width}" height="${FILM.height}">${shapes}</svg>`;

/** Strokes of several widths, clipped to the bone, make its cortex fade into the marrow. */
const bone = ([outline, cortex]: Bone, index: number) =>
  `<clipPath id="bone${index}"><path d="${outline}"/></clipPath><g clip-path="url(#bone${index})">
    <path d="${outline}" fill="#fff" fill-opacity=".3"/>
    ${[1.5, 1.2, 1, 0.8, 0.6].map((share) => shade(outline, cortex * share, 0.11)).join("")}
  </g>`;

/** Two layers, which whoever paints them blurs by different amounts. SVG's own blur takes seconds. */
const film = ({ skin, bones, details, metal = "" }: View) => ({
  soft: sheet(`<rect width="100%" height="100%" fill="#060606"/><path d="${skin}" fill="#fff" fill-opacity=".21"/>
    <path d="${skin}" fill="none" stroke="#060606" stroke-width="30" stroke-opacity=".45"/>${details}`),
  hard: sheet(bones.map(bone).join("") + metal + MARKERS),
});

export const RADIOGRAPHS = {
  soundFetlock: film(fetlockFromTheSide(false)),
  injuredFetlock: film(fetlockFromTheSide(true)),
  fetlockFromTheFront: film(FETLOCK_FROM_THE_FRONT),
  foot: film(FOOT_FROM_THE_SIDE),
};

export const pictureId = (clinicId: string, name: string): string => derivedId(clinicId, "sample", "picture", name);
