import { mdiGavel } from "@mdi/js";

const GREEN = "#0f5a3f";
const AMBER = "#f6b93b";

// The glyph's last outline is the block that the gavel strikes.
const blockStart = mdiGavel.lastIndexOf("M");

/** The gavel, centred and `size` wide on a canvas of 100. */
const gavel = (size, blockColour = AMBER) =>
  `<g transform="translate(50 50) scale(${size / 20}) translate(-12.2 -12)">
    <path d="${mdiGavel.slice(0, blockStart)}" fill="#fff"/>
    <path d="${mdiGavel.slice(blockStart)}" fill="${blockColour}"/>
  </g>`;

const tile = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${GREEN}"/>`;

const icon = (pixels, ...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${parts.join("")}</svg>`;

/** The files of assets/. Android shows only a circle 61% as wide as an adaptive icon. */
export const ICONS = {
  "icon.png": icon(1024, tile(0), gavel(56)),
  "adaptive-icon.png": icon(1024, gavel(40)),
  "splash-icon.png": icon(1024, gavel(66, "#fff")),
  "favicon.png": icon(96, tile(22), gavel(66)),
};
