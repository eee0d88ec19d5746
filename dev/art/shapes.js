import { range } from "es-toolkit";

// SVG fragments. A `fill` is a colour, or the name of a finish in finishes.js.

const filled = (fill) =>
  fill.startsWith("#")
    ? `fill="${fill}"`
    : `fill="url(#${fill})" class="edged"`;

export const group = (attributes, ...parts) =>
  `<g ${attributes}>${parts.flat(Infinity).join("")}</g>`;

export const moved = (transform, ...parts) =>
  group(`transform="${transform}"`, parts);

export const repeat = (count, draw) => range(count).map(draw);

/** A polygon through "x,y x,y,radius …", rounded at each corner. */
export const shape = (fill, corners) => {
  const points = corners.split(" ").map((text) => text.split(",").map(Number));
  const toward = ([x, y, radius = 2], [toX, toY]) => {
    const share = Math.min(0.5, radius / Math.hypot(toX - x, toY - y));
    return [x + (toX - x) * share, y + (toY - y) * share];
  };
  const outline = points.map((point, index) => {
    const from = toward(point, points.at(index - 1));
    const to = toward(point, points[(index + 1) % points.length]);
    return `${from}Q${point.slice(0, 2)} ${to}`;
  });
  return `<path d="M${outline.join("L")}Z" ${filled(fill)}/>`;
};

export const box = (fill, x, y, width, height, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" ${filled(fill)}/>`;

export const disc = (fill, x, y, radius, height = radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${height}" ${filled(fill)}/>`;

/** A line along an SVG path that starts at its first point. */
export const rod = (colour, width, path) =>
  `<path d="M${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** Parts that a video can turn about a point, by the joint's name. */
export const joint = (name, x, y, ...parts) =>
  moved(
    `translate(${x} ${y})`,
    group(`class="${name}"`, moved(`translate(${-x} ${-y})`, parts)),
  );

/** A gradient from its first colour at the top to its last at the bottom, where y points up. */
export const gradient = (id, colours, slant = 0) =>
  `<linearGradient id="${id}" x1="0" y1="1" x2="${slant}" y2="0">${colours
    .map(
      (colour, index) =>
        `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("")}</linearGradient>`;
