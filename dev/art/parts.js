import {
  box,
  disc,
  group,
  joint,
  moved,
  repeat,
  rod,
  shape,
} from "./shapes.js";

// Machines face right, in centimetres, with y pointing up from the ground.

export const BLACK = "#1c1f23";
export const GREY = "#59616a";
export const BRIGHT = "#dde3e8";
export const SEAM = "#00000040";
export const SHINE = "#ffffff66";
export const PAINT = "currentColor";

const around = (count, part) =>
  repeat(count, (index) => moved(`rotate(${(index * 360) / count})`, part));

// Drawn at a radius of 100.
const TYRES = {
  lugged: [
    disc("#1d2024", 0, 0, 95),
    around(22, shape("#33383e", "-3,100 9,99 2,79 -8,76")),
    disc("#292d32", 0, 0, 75),
  ],
  road: [disc("#1d2024", 0, 0, 100), disc("#2e3338", 0, 0, 88)],
};

const nearWheel = (x, radius, tyre, rim) =>
  moved(
    `translate(${x} ${radius}) scale(${radius / 100})`,
    joint("wheel", 0, 0, TYRES[tyre]),
    disc("#15171a", 0, 0, 62),
    disc(rim, 0, 0, 58),
    disc("#00000045", 0, 0, 50),
    disc(rim, 0, -3, 45),
    disc("#00000020", 0, 0, 30),
    joint("wheel", 0, 0, around(8, disc("#00000088", 23, 0, 3.2))),
    disc("trim", 0, 0, 13),
  );

/** A wheel on the near side. */
export const wheel = (x, radius, rim = "rim") =>
  nearWheel(x, radius, "lugged", rim);

export const roadWheel = (x, radius, rim = "chrome") =>
  nearWheel(x, radius, "road", rim);

/** What shows of a wheel on the far side. */
export const farWheel = (x, radius) =>
  disc("#15171a", x + radius * 0.3, radius + 3, radius * 0.96);

export const pin = (x, y, radius = 7) => [
  disc("trim", x, y, radius),
  disc("#b8c0c7", x, y, radius * 0.45),
];

/** A crawler's chain along a closed path, round its `[x, y, radius]` wheels. */
export const chain = (path, wheels) => [
  `<path d="M${path}" fill="#15171a"/>`,
  wheels.map(([x, y, radius]) => [
    disc("charcoal", x, y, radius),
    disc(SEAM, x, y, radius * 0.7),
    pin(x, y, radius * 0.35),
  ]),
  `<path d="M${path}" fill="none" stroke="#3a4046" stroke-width="17" stroke-dasharray="6 9"/>`,
  rod("#262a2f", 10, path),
];

export const track = (left, right, radius) => {
  const y = radius + 8;
  const rollers = Math.round((right - left) / 50);
  const step = (right - left) / (rollers + 1);
  const bend = `A${radius},${radius} 0 0 1`;
  return [
    chain(
      `${left},8 H${right} ${bend} ${right},${y + radius} H${left} ${bend} ${left},8`,
      [
        ...repeat(rollers, (index) => [left + step * (index + 1), 22, 10]),
        [left, y, radius - 6],
        [right, y, radius - 6],
      ],
    ),
    box(
      "charcoal",
      left + radius,
      y - radius * 0.4,
      right - left - radius * 2,
      radius * 0.85,
      8,
    ),
  ];
};

/** A hydraulic cylinder, with its barrel at the first point. */
export const ram = (x, y, toX, toY, width = 13, barrel = BLACK) => [
  rod(GREY, width * 0.6, `${x},${y} ${toX},${toY}`),
  rod(BRIGHT, width * 0.4, `${x},${y} ${toX},${toY}`),
  rod(
    barrel,
    width,
    `${x},${y} ${x + (toX - x) * 0.58},${y + (toY - y) * 0.58}`,
  ),
  pin(x, y, width * 0.55),
  pin(toX, toY, width * 0.55),
];

export const vents = (x, y, width, height) => [
  box("trim", x, y, width, height, 4),
  repeat(Math.floor(height / 9) - 1, (index) =>
    rod(GREY, 2, `${x + 5},${y + 10 + index * 9} h${width - 10}`),
  ),
];

export const ladder = (x, y, rungs, colour = BLACK) =>
  repeat(rungs, (index) =>
    rod(colour, 4, `${x},${y + (index + 1) * 26} v-26 h34 v26`),
  );

export const beacon = (x, y) => [
  box("amber", x, y, 12, 17, 5),
  box("trim", x - 1, y - 2, 14, 5),
];

export const exhaust = (x, y, height) => [
  rod(BLACK, 9, `${x},${y} v${height - 12} q0,10 -10,14`),
  box("trim", x - 9, y, 18, height * 0.55, 6),
];

/** A seat and a steering column, seen through a cab's glass. */
export const seat = (x, y) =>
  group(
    `opacity="0.6" transform="translate(${x} ${y})"`,
    rod(BLACK, 14, "-6,56 0,6 32,6"),
    rod(BLACK, 10, "-8,68 -9,76"),
    rod(BLACK, 5, "72,0 60,42 M49,38 71,49"),
  );

/** A digging bucket that hangs from its pin at the origin, with its teeth to the left. */
export const diggingBucket = (finish) => [
  shape("steel", "-92,-96 -128,-106 -86,-114"),
  shape(finish, "-14,10,12 44,0,12 52,-30 -24,-22"),
  shape(finish, "-28,-14 46,-20,14 82,-76,50 30,-130,50 -98,-112"),
  rod(SEAM, 2, "-18,-28 38,-32 Q78,-78 22,-112 L-72,-104"),
  shape("steel", "-62,-58 -50,-66 -78,-114 -101,-112"),
  pin(0, 0, 9),
  pin(36, -8, 8),
];
