import {
  box,
  disc,
  gradient,
  group,
  moved,
  repeat,
  rod,
  shape,
} from "./shapes.js";

// Backdrops, with y pointing up from the horizon. They run on to the right for a video to pan.

const LEFT = -100;
const SPAN = 2400;

const SKIES = [
  ["#5fa5e0", "#a5d0f0", "#e6f3f8"],
  ["#7fa9d8", "#d5d5df", "#ffdfae"],
  ["#8fb0c9", "#c4d8e4", "#eef3f2"],
  ["#4f9bdc", "#93cdf0", "#fdf3d8"],
];

const scatter = (random, count, draw) =>
  repeat(count, (index) =>
    moved(
      `translate(${LEFT + ((index + random.between(0, 0.8)) * SPAN) / count} 0)`,
      draw(),
    ),
  );

const band = (fill, y, height) => box(fill, LEFT, y, SPAN, height, 0);

const clouds = (random) =>
  scatter(random, 7, () =>
    moved(
      `translate(0 ${random.between(190, 340)}) scale(${random.between(0.7, 1.4)})`,
      `<path d="M-70,0 a20,18 0 0 0 24,20 a32,30 0 0 0 58,8 a24,22 0 0 0 38,-12 q26,0 28,-16z" fill="#fff" opacity="0.7"/>`,
    ),
  );

const hills = (random, fill, height) =>
  scatter(random, 7, () =>
    disc(fill, 0, 0, random.between(240, 380), height * random.between(0.5, 1)),
  );

const trees = (random, count) =>
  scatter(random, count, () =>
    moved(
      `scale(${random.between(0.6, 1.25)})`,
      disc("#5c8a63", -16, 14, 22),
      disc("#6d9b6c", 4, 28, 24, 28),
      disc("#557f5c", 24, 10, 20),
    ),
  );

const grainBin = (x, height) => [
  box("#c9d2d8", x, 0, 54, height, 0),
  box("#aeb9c2", x + 36, 0, 18, height, 0),
  shape(
    "#98a5b0",
    `${x - 3},${height} ${x + 27},${height + 20} ${x + 57},${height}`,
  ),
];

const farmstead = [
  grainBin(0, 84),
  grainBin(58, 62),
  shape("#b5554a", "124,0 124,46 140,70 168,82 196,70 212,46 212,0"),
  rod("#f1ece4", 4, "121,44 139,71 168,84 197,71 215,44 M154,2 v34 h28 v-34"),
];

const workshop = [
  box("#dde2e4", 0, 0, 380, 120, 0),
  shape("#7e909c", "-12,118 30,152 350,152 392,118"),
  box("#5d8f7b", 0, 98, 380, 12, 0),
  repeat(3, (index) => box("#a9b6be", 28 + index * 118, 0, 88, 82, 0)),
];

const building = [
  repeat(4, (floor) =>
    rod("#9eacb8", 6, `0,${38 + floor * 38} h150 M${floor * 50},0 v152`),
  ),
  rod("#d7b36a", 7, "200,0 V268 M250,240 H40"),
  rod("#8e9aa5", 2, "250,240 200,270 70,242 V190"),
];

const stones = (random, fill) =>
  scatter(random, 60, () => {
    const depth = random.between(14, 230);
    return disc(fill, 0, -depth, depth * random.between(0.05, 0.2), depth / 70);
  });

/** Each gives the ground's `colours`, what stands `far` off and what lies `near`. */
const SETTINGS = {
  field: (random) => ({
    colours: ["#e6d08e", "#d2ae5f", "#a9823f"],
    far: [
      hills(random, "#a9c4ae", 70),
      trees(random, 20),
      moved(`translate(${random.pick([10, 570])} 0)`, farmstead),
      band("#8fae62", -10, 14),
    ],
    near: repeat(40, (row) =>
      shape(
        "#7a5a2426",
        `${row * 60 - 400},0 ${row * 210 - 2500},-260 ${row * 210 - 2440},-260`,
      ),
    ),
  }),
  pasture: (random) => ({
    colours: ["#a9c873", "#7fab52", "#587f3b"],
    far: [
      hills(random, "#a7c3c4", 120),
      hills(random, "#93b88a", 60),
      trees(random, 12),
    ],
    near: [
      band("#c2ab80", -160, 92),
      band("#b39a6e", -126, 18),
      stones(random, "#3d5a2426"),
    ],
  }),
  yard: (random) => ({
    colours: ["#cfcbc2", "#b3aea4", "#8c877e"],
    far: [
      trees(random, 26),
      repeat(60, (post) => rod("#8f9ba1", 2, `${LEFT + post * 40},0 v36 h40`)),
      moved(`translate(${random.pick([-90, 500])} 0)`, workshop),
    ],
    near: stones(random, "#0000001a"),
  }),
  site: (random) => ({
    colours: ["#d9bd96", "#bf9a6c", "#94704a"],
    far: [
      scatter(random, 22, () =>
        box(
          "#b7c8d6",
          0,
          0,
          random.between(50, 90),
          random.between(40, 130),
          0,
        ),
      ),
      moved(`translate(${random.pick([10, 540])} 0)`, building),
      scatter(random, 8, () =>
        shape("#bf9f77", `-130,-2 0,${random.between(50, 90)},50 140,-2`),
      ),
    ],
    near: stones(random, "#4a2f1426"),
  }),
  road: (random) => ({
    colours: ["#b5bf7f", "#8ea25c", "#71864a"],
    far: [
      scatter(random, 9, () =>
        shape("#9fb4cc", `-260,0 0,${random.between(110, 200)},30 280,0`),
      ),
      hills(random, "#8fb097", 56),
      trees(random, 14),
    ],
    near: [
      band("#737a82", -260, 216),
      band("#e9ecee", -54, 4),
      repeat(12, (dash) => box("#f1cf5b", LEFT + dash * 200, -182, 110, 8)),
    ],
  }),
};

/**
 * Returns the SVG fragments of `setting`, panned right by `travelled`. Only the far layer is
 * blurred, because blurring the sky or ground makes the image's edges translucent.
 */
export const drawBackdrop = (random, setting, travelled) => {
  const { colours, far, near } = SETTINGS[setting](random);
  return [
    gradient("sky", random.pick(SKIES)),
    gradient("ground", colours),
    band("sky", -4, 420),
    group(
      `filter="url(#distance)"`,
      moved(`translate(${-travelled / 8} 0)`, clouds(random), far),
    ),
    `<rect y="-260" width="800" height="260" fill="url(#ground)"/>`,
    moved(`translate(${-travelled} 0)`, near),
  ];
};
