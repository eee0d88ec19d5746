import {
  BLACK,
  BRIGHT,
  GREY,
  SEAM,
  SHINE,
  farWheel,
  ladder,
  roadWheel,
  vents,
} from "../parts.js";
import { box, disc, moved, repeat, rod, shape } from "../shapes.js";

/** A bonneted cab with its front wheel, 350 long, from its back wall at `x`. */
const cab = (x) =>
  moved(
    `translate(${x} 0)`,
    shape(
      "paint",
      "0,92 0,280,14 122,280,24 160,206 318,188,30 334,160 334,70 180,70 170,92",
    ),
    shape("glass", "34,204 34,264,8 112,264,14 142,200 100,196"),
    rod(SEAM, 2, "24,270 V104 H150 V196 M168,200 V120"),
    rod(SHINE, 4, "176,197 296,184"),
    box("chrome", 34, 176, 24, 7),
    rod(BLACK, 3, "146,196 134,214"),
    box("chrome", 122, 208, 14, 44, 5),
    vents(182, 152, 48, 28),
    box("chrome", 324, 80, 17, 106, 7),
    shape("paint", "176,56 190,136,56 310,138,50 336,84 336,56"),
    `<path d="M192,52 a62,62 0 0 0 124,0" fill="${BLACK}"/>`,
    shape("lamp", "304,106 302,120 326,114 332,100"),
    box("chrome", 312, 36, 40, 42, 8),
    box("chrome", 14, 38, 150, 52, 18),
    rod(BLACK, 5, "44,40 v48 M134,40 v48 M50,46 h78 M50,78 h78"),
    [70, 96].map((left) => box("amber", left, 279, 14, 6, 3)),
    roadWheel(254, 53),
  );

const stack = (x, top) => [
  rod(GREY, 14, `${x},110 V${top - 20} q0,16 -16,22`),
  rod(BRIGHT, 10, `${x},110 V${top - 20} q0,16 -16,22`),
  box("chrome", x - 11, 100, 22, 140, 8),
];

const chassis = (length, axles) => [
  [...axles, length - 96].map((x) => farWheel(x, 53)),
  box("trim", 4, 72, length - 60, 30),
  box("trim", axles[0] - 72, 22, 7, 70),
  box("red", 0, 80, 8, 16),
];

const axlesAt = (axles) => axles.map((x) => roadWheel(x, 53));

const reflectors = (x, y, count) =>
  repeat(count, (index) =>
    box(index % 2 ? "#ffffff" : "#d8322c", x + index * 30, y, 30, 6, 0),
  );

const fifthWheel = shape("steel", "96,108 110,122 200,122 196,110 160,100");
const TANDEM = [82, 206];

const sleeperTruck = [
  chassis(830, TANDEM),
  fifthWheel,
  box("chrome", 310, 40, 160, 50, 6),
  rod(SEAM, 2, "390,44 v42"),
  shape("paint", "296,92 290,388,14 440,388,90 590,284 590,92"),
  shape("glass", "380,318,6 380,352,6 450,352,20 490,318,6"),
  box("glass", 386, 204, 54, 60, 8),
  rod(SEAM, 2, "322,96 V384 M340,108 h70 v56 h-70 z"),
  rod(SHINE, 5, "298,186 H478 M330,378 H400 Q450,376 490,346"),
  cab(480),
  stack(476, 396),
  axlesAt(TANDEM),
];

const dayCabTruck = [
  chassis(680, TANDEM),
  fifthWheel,
  rod("#d8322c", 3, "326,200 Q250,190 290,104"),
  shape("paint", "332,276 326,346,10 380,338,50 446,276"),
  cab(330),
  stack(318, 366),
  rod(BRIGHT, 6, "216,114 Q262,108 268,60"),
  axlesAt(TANDEM),
];

const dumpTruck = [
  chassis(820, [120, 244]),
  shape("steel", "50,270 170,326,60 300,318,70 420,270"),
  shape(
    "charcoal",
    "14,116 4,280 410,280 430,318 560,322 560,306 452,296 446,116",
  ),
  repeat(6, (index) => box("charcoal", 30 + index * 76, 124, 16, 146)),
  box("paint", 2, 262, 440, 22),
  box("trim", 12, 110, 436, 18),
  reflectors(20, 116, 14),
  box("chrome", 330, 44, 100, 46, 6),
  cab(470),
  stack(464, 300),
  axlesAt([120, 244]),
];

const boxTruck = [
  chassis(900, [170]),
  box("white", 4, 112, 540, 256, 4),
  repeat(6, (index) => rod("#00000018", 2, `${80 + index * 77},120 v240`)),
  shape("teal", "6,150 6,176 300,196,200 542,290 542,240 320,160,200"),
  [108, 358].map((y) => box("chrome", 2, y, 544, 14)),
  [0, 536].map((x) => box("steel", x, 108, 11, 264)),
  reflectors(18, 112, 17),
  box("trim", 320, 46, 120, 54, 5),
  cab(550),
  axlesAt([170]),
];

const pickup = [
  farWheel(128, 44),
  farWheel(512, 44),
  shape(
    "paint",
    "8,52,8 6,142,6 206,142 218,204,16 392,204,30 450,146 590,136,20 600,110 598,46,8 210,42",
  ),
  shape("trim", "226,144 232,196,10 388,196,24 438,140"),
  shape("glass", "232,148 237,191,8 304,191 304,147"),
  shape("glass", "314,147 314,191 385,191,20 427,145"),
  rod(SEAM, 1.5, "208,142 V46 M222,140 V54 H440 V138 M309,144 V54"),
  rod(SHINE, 3, "24,128 H560"),
  box("trim", 6, 139, 200, 6),
  [232, 320].map((x) => box("chrome", x, 116, 22, 6)),
  box("trim", 408, 142, 18, 26, 5),
  box("red", 5, 98, 14, 36),
  shape("lamp", "566,106 562,126 596,124 600,104"),
  [128, 512].map((x) =>
    shape(
      "trim",
      `${x - 60},42 ${x - 50},104,30 ${x + 50},104,30 ${x + 60},42`,
    ),
  ),
  box("chrome", 570, 48, 40, 30, 7),
  box("chrome", -2, 52, 40, 20, 6),
  box("chrome", 216, 32, 224, 8, 4),
  roadWheel(128, 44),
  roadWheel(512, 44),
];

const grainTrailer = [
  TANDEM.map((x) => farWheel(x + 10, 53)),
  box("trim", 20, 76, 270, 44),
  [300, 520].map((x) => [
    shape("steel", `${x},124 ${x + 76},46 ${x + 130},46 ${x + 206},124`),
    box("trim", x + 68, 36, 70, 12),
  ]),
  rod(BLACK, 12, "760,120 V6 m-14,0 h28"),
  rod(BLACK, 4, "760,50 716,120"),
  box("paint", 6, 120, 900, 190, 4),
  repeat(7, (index) => rod("#00000026", 3, `12,${156 + index * 20} h888`)),
  [2, 450, 896].map((x) => box("chrome", x, 120, 14, 190)),
  box("chrome", 2, 114, 908, 22),
  reflectors(20, 122, 29),
  shape("blue", "2,300 16,334,24 896,334,24 910,300"),
  [250, 680].map((x) => disc("glass", x, 262, 13)),
  ladder(846, 140, 6, GREY),
  box("trim", 18, 22, 7, 70),
  axlesAt(TANDEM.map((x) => x + 10)),
];

export const TRUCKS = {
  "Sleeper Trucks": { width: 832, height: 400, parts: sleeperTruck },
  "Day Cab Trucks": { width: 682, height: 370, parts: dayCabTruck },
  "Dump Trucks": { width: 822, height: 325, parts: dumpTruck },
  "Box Trucks": { width: 902, height: 372, parts: boxTruck },
  Pickups: { width: 610, height: 205, parts: pickup },
  "Grain Trailers": { width: 912, height: 335, parts: grainTrailer },
};
