export const CONSTRUCTION = [
  {
    category: "Excavators",
    hoursAYear: 750,
    features: [
      "hydraulic thumb",
      "quick coupler",
      "42 in bucket",
      "rear camera",
    ],
    models: [
      ["Caterpillar", "320", 2018, 2023, 162, 245_000],
      ["Caterpillar", "330", 2019, 2023, 273, 350_000],
      ["Komatsu", "PC210LC-11", 2016, 2022, 165, 225_000],
      ["Hitachi", "ZX210LC-6", 2017, 2022, 160, 220_000],
      ["Kobelco", "SK210LC-10", 2016, 2021, 160, 205_000],
    ],
  },
  {
    category: "Mini Excavators",
    hoursAYear: 330,
    features: ["rubber tracks", "backfill blade", "two buckets", "heated cab"],
    models: [
      ["Kubota", "KX040-4", 2014, 2024, 40, 66_000],
      ["Kubota", "KX057-5", 2021, 2024, 48, 84_000],
      ["Bobcat", "E50", 2014, 2023, 50, 72_000],
      ["Caterpillar", "305E2 CR", 2015, 2021, 40, 76_000],
    ],
  },
  {
    category: "Wheel Loaders",
    hoursAYear: 900,
    features: [
      "ride control",
      "bucket scale",
      "automatic greasing",
      "radial tires",
    ],
    models: [
      ["Caterpillar", "950M", 2015, 2022, 250, 320_000],
      ["Volvo", "L90H", 2015, 2023, 184, 240_000],
      ["Doosan", "DL250-5", 2015, 2021, 172, 175_000],
    ],
  },
  {
    category: "Dozers",
    hoursAYear: 650,
    features: [
      "six-way blade",
      "rear ripper",
      "grade control wiring",
      "cab sweeps",
    ],
    models: [
      ["Caterpillar", "D6T XL", 2010, 2018, 207, 390_000],
      ["Caterpillar", "D5K2 LGP", 2013, 2020, 104, 175_000],
      ["Komatsu", "D61PX-24", 2016, 2023, 168, 290_000],
    ],
  },
  {
    category: "Skid Steers",
    hoursAYear: 360,
    features: [
      "high-flow hydraulics",
      "two-speed travel",
      "power coupler",
      "cab with air",
    ],
    models: [
      ["Bobcat", "S650", 2012, 2020, 74, 54_000],
      ["Bobcat", "S770", 2013, 2023, 92, 68_000],
      ["Caterpillar", "262D3", 2019, 2024, 74, 66_000],
      ["Kubota", "SSV75", 2016, 2023, 74, 56_000],
    ],
  },
  {
    category: "Backhoes",
    hoursAYear: 450,
    features: [
      "four-wheel drive",
      "extendable dipper",
      "pilot controls",
      "4-in-1 bucket",
    ],
    models: [
      ["Caterpillar", "420F2", 2015, 2020, 93, 128_000],
      ["Case", "580 Super N", 2012, 2023, 97, 118_000],
      ["JCB", "3CX", 2013, 2022, 91, 105_000],
    ],
  },
  {
    category: "Scissor Lifts",
    hoursAYear: 55,
    features: [
      "deck extension",
      "non-marking tires",
      "onboard charger",
      "new batteries",
    ],
    models: [
      ["Genie", "GS-2632", 2013, 2023, null, 21_000],
      ["JLG", "2646ES", 2012, 2020, null, 22_000],
    ],
  },
  {
    category: "Buckets",
    kind: "attachment",
    features: [
      "five teeth",
      "side cutters",
      "80 mm pins",
      "wear strips",
      "lifting eye",
    ],
    models: [
      ["Caterpillar", "42 in HD Bucket", 2014, 2024, null, 7_400],
      ["Werk-Brau", "36 in GP Bucket", 2014, 2024, null, 4_600],
    ],
  },
  {
    category: "Hydraulic Hammers",
    kind: "attachment",
    features: [
      "moil point",
      "spare chisel",
      "hoses",
      "pin-on bracket",
      "charging kit",
    ],
    models: [
      ["Caterpillar", "H120 S", 2018, 2024, null, 42_000],
      ["NPK", "GH7", 2013, 2023, null, 34_000],
    ],
  },
];
