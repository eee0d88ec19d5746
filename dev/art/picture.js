import { createRandom } from "../samples/random.js";
import { colourOf, finishesFor } from "./finishes.js";
import { ATTACHMENTS } from "./machines/attachments.js";
import { DIGGERS } from "./machines/diggers.js";
import { FARM_MACHINES } from "./machines/farmMachines.js";
import { SITE_MACHINES } from "./machines/siteMachines.js";
import { TRUCKS } from "./machines/trucks.js";
import { drawBackdrop } from "./settings.js";
import { disc, group, moved } from "./shapes.js";

const MACHINES = {
  ...DIGGERS,
  ...SITE_MACHINES,
  ...FARM_MACHINES,
  ...TRUCKS,
  ...ATTACHMENTS,
};

const HORIZON = 350;
const STANDS_AT = -110;
// A card crops a picture to its middle square, so the machine stays inside that.
const ROOM = { width: 580, height: 380 };

const CAMERAS = {
  right: "scale(1)",
  left: "translate(800 0) scale(-1 1)",
  close: "translate(400 570) scale(1.65) translate(-490 -460)",
};

const blur = (id, deviation) =>
  `<filter id="${id}" filterUnits="userSpaceOnUse" x="-50" y="-300" width="900" height="750"><feGaussianBlur stdDeviation="${deviation}"/></filter>`;

/**
 * One 4:3 picture, as SVG. `seed` arranges the backdrop. A video's frames also give how far
 * the machine has `travelled`, and the `angles` of its joints.
 */
export const picture = ({
  category,
  paint,
  setting,
  view,
  seed,
  travelled = 0,
  angles = {},
}) => {
  const { width, height, parts } = MACHINES[category];
  const scale = Math.min(ROOM.width / width, ROOM.height / height);
  const turns = Object.entries(angles).map(
    ([name, angle]) => `.${name} { transform: rotate(${angle}deg) }`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <style>.edged { stroke: #00000055; stroke-width: ${1 / scale} } ${turns.join(" ")}</style>
    ${blur("distance", 1.8)}${blur("shadow", "14 5")}${finishesFor(paint).join("")}
    ${moved(
      `${CAMERAS[view]} translate(0 ${HORIZON}) scale(1 -1)`,
      drawBackdrop(createRandom(seed), setting, travelled),
      group(
        `filter="url(#shadow)"`,
        disc("#00000070", 400, STANDS_AT + 3, width * scale * 0.52, 14),
      ),
      moved(
        `translate(400 ${STANDS_AT}) scale(${scale}) translate(${-width / 2} 0)`,
        group(`color="${colourOf(paint)}"`, parts),
      ),
    )}
  </svg>`;
};
