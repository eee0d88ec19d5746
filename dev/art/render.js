// Redraws assets/ and dev/public/media/. Run: node dev/art/render.js
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { range, uniqBy } from "es-toolkit";
import { ROOT } from "../emulators/environment.js";
import { requireProgram } from "../emulators/prerequisites.js";
import { FILMED, photoKey, videoKey } from "../samples/mediaKeys.js";
import { MODELS } from "../samples/models.js";
import { ICONS } from "./icons.js";
import { picture } from "./picture.js";

const FRAME_RATE = 24;
const FRAMES = 5 * FRAME_RATE;

const SETTINGS = {
  construction: { right: "site", left: "yard", close: "site" },
  farming: { right: "field", left: "pasture", close: "yard" },
  trucking: { right: "road", left: "yard", close: "yard" },
};

/** What changes in each industry's video as `time` runs from 0 to 1. */
const MOTIONS = {
  construction: (time) => {
    const reach = Math.sin(time * Math.PI) ** 2;
    return {
      angles: { boom: 5 * reach, stick: -7 * reach, bucket: -24 * reach },
    };
  },
  farming: (time) => ({
    setting: "pasture",
    travelled: 700 * time,
    angles: { wheel: -400 * time },
  }),
  trucking: (time) => ({
    travelled: 1200 * time,
    angles: { wheel: -1660 * time },
  }),
};

const rasteriser = requireProgram(["rsvg-convert"], "Install librsvg.");
const ffmpeg = requireProgram(["ffmpeg"], "Install FFmpeg.");

/** Encodes SVG frames as a file below the project's root. */
const encode = (file, frames, flags) => {
  const target = path.join(ROOT, file);
  fs.mkdirSync(path.dirname(target), { recursive: true });
  execFileSync(
    ffmpeg,
    [
      ...`-v error -y -f image2pipe -r ${FRAME_RATE} -i - ${flags}`.split(" "),
      target,
    ],
    {
      input: Buffer.concat(
        frames.map((input) => execFileSync(rasteriser, { input })),
      ),
    },
  );
  console.log(file);
};

for (const [name, icon] of Object.entries(ICONS)) {
  // The App Store refuses an icon that has an alpha channel.
  encode(
    `assets/${name}`,
    [icon],
    `-pix_fmt ${name === "icon.png" ? "rgb24" : "rgba"}`,
  );
}

const subjects = uniqBy(
  MODELS.flatMap(({ industry, category, paints }) =>
    paints.map((paint) => ({ industry, category, paint })),
  ),
  ({ category, paint }) => `${category} ${paint}`,
);

for (const [index, { industry, category, paint }] of subjects.entries()) {
  const shots = Object.entries(SETTINGS[industry]).map(
    ([view, setting], shot) => ({
      category,
      paint,
      view,
      setting,
      seed: index * 3 + shot,
    }),
  );
  for (const shot of shots) {
    encode(
      `dev/public/media/${photoKey(category, paint, shot.view)}`,
      [picture(shot)],
      "-quality 62 -compression_level 6",
    );
  }
  if (FILMED[category] !== paint) continue;
  encode(
    `dev/public/media/${videoKey(category, paint)}`,
    range(FRAMES).map((frame) =>
      picture({ ...shots[0], ...MOTIONS[industry](frame / FRAMES) }),
    ),
    "-s 640x480 -c:v libx264 -preset veryslow -crf 31 -pix_fmt yuv420p -movflags +faststart",
  );
}
