import {
  BLACK,
  BRIGHT,
  GREY,
  SEAM,
  SHINE,
  diggingBucket,
  pin,
} from "../parts.js";
import { box, moved, repeat, rod, shape } from "../shapes.js";

const pallet = (width) => [
  repeat(3, (index) =>
    box("#7d5c36", (index * (width - 20)) / 2, 0, 20, 12, 0),
  ),
  box("#a67f4e", 0, 0, width, 3, 0),
  box("#c79c62", 0, 11, width, 5, 1),
];

const bucket = [
  pallet(250),
  // The far side and the teeth between, stepped back to show the bucket's width.
  moved("translate(128 152)", diggingBucket("shade")),
  shape("trim", "100,138 142,126 72,28 30,40"),
  shape("shade", "100,138 174,132 216,120 142,126"),
  rod(GREY, 7, "34,42 72,30"),
  repeat(3, (index) =>
    moved(
      `translate(${138 + index * 11} ${149 - index * 3})`,
      shape("steel", "-92,-96 -128,-106 -86,-114"),
    ),
  ),
  moved("translate(170 140)", diggingBucket("paint")),
];

const hammer = [
  pallet(230),
  shape("steel", "220,42 220,62 282,62 312,52 282,42"),
  shape("trim", "190,24 190,80 232,74,6 232,30,6"),
  shape("paint", "56,16 56,92 140,92,10 160,84 204,82,4 204,22,4 150,16"),
  rod(SHINE, 2, "64,87 H138"),
  box("trim", 76, 42, 84, 26, 4),
  rod(BRIGHT, 4, "88,49 l8,12 m6,-12 l8,12 m6,-12 l8,12"),
  repeat(5, (index) => [28, 77].map((y) => pin(70 + index * 30, y, 3.5))),
  shape("charcoal", "50,16 2,18,18 14,58,14 0,104,20 50,104"),
  box("trim", 46, 16, 11, 92),
  pin(22, 34, 9),
  pin(22, 86, 9),
  rod(BLACK, 5, "84,94 C84,150 10,150 -2,118 M102,94 C108,164 40,166 22,148"),
  rod(BRIGHT, 6, "-2,118 -5,110 M22,148 16,143"),
];

const cornHead = [
  box("shade", 20, 50, 480, 110, 6),
  box("trim", 30, 70, 460, 66),
  rod(GREY, 20, "40,104 H480"),
  repeat(8, (index) =>
    rod(
      BRIGHT,
      4,
      `${46 + index * 26},80 q14,22 12,48 M${474 - index * 26},80 q-14,22 -12,48`,
    ),
  ),
  box("paint", 14, 142, 492, 26, 6),
  box("stripe", 190, 150, 140, 9),
  [18, 488].map((x) => box("amber", x, 168, 14, 18, 4)),
  box("trim", 30, 30, 460, 44),
  [0, 8, 1, 7, 2, 6, 3, 5, 4].map((row) =>
    moved(
      `translate(${36 + row * 56} 80) skewX(${(4 - row) * 4.5})`,
      shape("paint", "-25,-20,14 -21,18,20 21,18,20 25,-20,14 0,-88,5"),
      rod(SHINE, 3, "-5,8 -2,-56"),
      shape("stripe", "-6,-70 6,-70 0,-90"),
    ),
  ),
];

const snowPlow = [
  rod(BLACK, 7, "100,70 106,130 174,130 180,70 M82,130 H198"),
  [68, 180].map((x) => [
    box("trim", x - 3, 131, 38, 21, 6),
    box("lamp", x, 135, 22, 13, 4),
    box("amber", x + 23, 135, 9, 13, 3),
  ]),
  rod("#f26a1b", 3, "12,84 v52 M266,96 v60"),
  shape("trim", "262,98 280,88,10 284,30,20 270,0 250,40"),
  shape("paint", "2,18 16,52,30 8,88 268,100 256,54,40 272,8"),
  shape("#00000026", "8,88 268,100 263,82 11,76"),
  rod(SHINE, 3, "18,42 254,40"),
  rod(SEAM, 1, "94,16 Q102,52 94,91 M178,12 Q176,54 182,95"),
  shape("trim", "104,58 104,72 170,74 170,59"),
  shape("steel", "-2,8 3,21 270,14 276,-2"),
  repeat(8, (index) => pin(18 + index * 34, 14 - index, 2.5)),
];

export const ATTACHMENTS = {
  Buckets: { width: 250, height: 185, parts: bucket },
  "Hydraulic Hammers": { width: 310, height: 160, parts: hammer },
  "Corn Heads": { width: 520, height: 186, parts: cornHead },
  "Snow Plows": { width: 284, height: 160, parts: snowPlow },
};
