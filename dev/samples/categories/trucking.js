export const TRUCKING = [
  {
    category: "Sleeper Trucks",
    milesAYear: 82_000,
    paints: ["red", "blue", "white"],
    features: [
      "double bunk",
      "engine brake",
      "aluminum wheels",
      "bunk heater",
      "fridge",
    ],
    models: [
      ["Freightliner", "Cascadia 126", 2018, 2023, 455, 135_000],
      ["Kenworth", "T680", 2015, 2023, 455, 145_000],
      ["Peterbilt", "389", 2013, 2023, 550, 215_000],
      ["International", "LT625", 2018, 2023, 450, 105_000],
    ],
  },
  {
    category: "Day Cab Trucks",
    milesAYear: 52_000,
    paints: ["white", "teal"],
    features: [
      "wet kit",
      "sliding fifth wheel",
      "air ride",
      "locking differentials",
    ],
    models: [
      ["Peterbilt", "579", 2015, 2023, 455, 130_000],
      ["Mack", "Anthem", 2019, 2023, 445, 128_000],
    ],
  },
  {
    category: "Dump Trucks",
    milesAYear: 26_000,
    paints: ["red", "white"],
    features: [
      "16 ft steel box",
      "electric tarp",
      "air tailgate",
      "pintle hitch",
    ],
    models: [
      ["Mack", "Granite GU713", 2010, 2018, 425, 195_000],
      ["Kenworth", "T880", 2015, 2023, 485, 235_000],
    ],
  },
  {
    category: "Box Trucks",
    milesAYear: 24_000,
    paints: ["white", "yellow"],
    features: [
      "26 ft box",
      "lift gate",
      "roll-up door",
      "automatic transmission",
    ],
    models: [
      ["Freightliner", "M2 106", 2013, 2023, 260, 92_000],
      ["Hino", "268A", 2013, 2020, 230, 80_000],
    ],
  },
  {
    category: "Pickups",
    milesAYear: 16_000,
    paints: ["white", "blue", "charcoal"],
    features: ["crew cab", "four-wheel drive", "gooseneck hitch", "bed liner"],
    models: [
      ["Ford", "F-350", 2020, 2022, 475, 74_000],
      ["Ram", "2500", 2014, 2023, 370, 64_000],
      ["Chevrolet", "Silverado 2500HD", 2017, 2023, 445, 68_000],
    ],
  },
  {
    category: "Grain Trailers",
    paints: ["white", "charcoal"],
    features: [
      "roll tarp",
      "ag hoppers",
      "air ride",
      "sight windows",
      "ladders",
    ],
    models: [
      ["Wilson", "Pacesetter", 2010, 2024, null, 56_000],
      ["Timpte", "Super Hopper", 2010, 2024, null, 54_000],
    ],
  },
  {
    category: "Snow Plows",
    kind: "attachment",
    features: ["truck mount", "handheld control", "lights", "new cutting edge"],
    models: [
      ["Western", "Pro Plus", 2012, 2024, null, 6_400],
      ["Fisher", "HD2", 2017, 2024, null, 6_200],
    ],
  },
];
