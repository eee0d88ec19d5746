import { gradient } from "./shapes.js";

// Each finish runs from its lit top to its shaded underside.
const FINISHES = {
  yellow: ["#ffd957", "#f7bb16", "#d4930a"],
  green: ["#5cb04a", "#378a30", "#236422"],
  red: ["#ec5549", "#c92a25", "#921a1a"],
  blue: ["#4b94e6", "#1f66c1", "#16468c"],
  orange: ["#ff9648", "#f26a1b", "#c44c0e"],
  white: ["#ffffff", "#eef1f3", "#c3cad1"],
  teal: ["#45c7c4", "#16a0a3", "#0e7479"],
  tan: ["#f3bb66", "#e09a35", "#b5741f"],
  charcoal: ["#727c87", "#4b545e", "#30373f"],
  trim: ["#454c54", "#2d3238", "#1e2226"],
  steel: ["#aab2b9", "#7f8890", "#596169"],
  chrome: ["#ffffff", "#dfe6ec", "#8d99a5", "#d3dbe2"],
  lamp: ["#ffffff", "#fff0b8"],
  amber: ["#ffc94d", "#f0851a"],
  grain: ["#f7dc85", "#d9a93f"],
};

/** The wheels and stripes that go with a paint. */
const RIMS = { green: "yellow", red: "chrome", blue: "white", white: "orange" };
const STRIPES = { green: "yellow", blue: "yellow", white: "orange" };

const GLASS = "#b5d9ea #8fbcd4 #76a6c1 #a9cfe2 #5f8eaa #4a7590 #3a5f78".split(
  " ",
);

/** The flat colour of a paint, for lines. */
export const colourOf = (paint) => FINISHES[paint][1];

/** Every finish, with `paint`, `shade`, `rim` and `stripe` chosen by this paint. */
export const finishesFor = (paint) => [
  ...Object.entries({
    ...FINISHES,
    paint: FINISHES[paint],
    shade: [FINISHES[paint][2], FINISHES[paint][2]],
    rim: FINISHES[RIMS[paint] ?? paint],
    stripe: FINISHES[STRIPES[paint] ?? "trim"],
  }).map(([id, colours]) => gradient(id, colours)),
  gradient("glass", GLASS, 0.8),
];
