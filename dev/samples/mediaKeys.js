import { kebabCase } from "es-toolkit";

// A media key is the file's path below dev/public/media.

export const VIEWS = ["right", "left", "close"];

export const photoKey = (category, paint, view) =>
  `${kebabCase(category)}/${paint}-${view}.webp`;

export const videoKey = (category, paint) =>
  `${kebabCase(category)}/${paint}.mp4`;

/** The paint of the one machine in these categories that has a video. */
export const FILMED = {
  Tractors: "green",
  Excavators: "yellow",
  "Sleeper Trucks": "red",
};
