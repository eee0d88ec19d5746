export const FARMING = [
  {
    category: "Tractors",
    hoursAYear: 380,
    features: [
      "front weights",
      "four remotes",
      "guidance wiring",
      "LED lights",
      "quick hitch",
    ],
    models: [
      ["John Deere", "8320R", 2014, 2020, 320, 330_000],
      ["John Deere", "6155M", 2016, 2023, 155, 150_000],
      ["Case IH", "Magnum 280", 2014, 2022, 280, 270_000],
      ["Massey Ferguson", "7720", 2015, 2019, 200, 165_000],
      ["New Holland", "T7.230", 2014, 2022, 180, 160_000],
      ["Kubota", "M7060", 2013, 2024, 71, 56_000],
    ],
  },
  {
    category: "Combines",
    hoursAYear: 290,
    features: [
      "yield monitor",
      "straw chopper",
      "tank extensions",
      "lateral tilt",
    ],
    models: [
      ["John Deere", "S680", 2012, 2017, 473, 340_000],
      ["John Deere", "S780", 2018, 2023, 473, 490_000],
      ["Case IH", "Axial-Flow 8250", 2019, 2023, 480, 480_000],
    ],
  },
  {
    category: "Sprayers",
    hoursAYear: 320,
    features: [
      "120 ft boom",
      "stainless tank",
      "section control",
      "boom height control",
    ],
    models: [
      ["John Deere", "R4038", 2014, 2021, 310, 340_000],
      ["Case IH", "Patriot 4440", 2015, 2021, 335, 330_000],
    ],
  },
  {
    category: "Balers",
    features: [
      "net wrap",
      "wide pickup",
      "bale ramp",
      "monitor",
      "moisture sensor",
    ],
    models: [
      ["John Deere", "560M", 2018, 2024, null, 58_000],
      ["Vermeer", "605N", 2016, 2023, null, 54_000],
    ],
  },
  {
    category: "Grain Carts",
    features: [
      "scale",
      "roll tarp",
      "hydraulic spout",
      "1000 PTO",
      "auger camera",
    ],
    models: [
      ["Kinze", "1051", 2017, 2023, null, 68_000],
      ["Brent", "882", 2011, 2021, null, 46_000],
    ],
  },
  {
    category: "Corn Heads",
    kind: "attachment",
    features: [
      "hydraulic deck plates",
      "knife rolls",
      "row sensing",
      "stalk stompers",
    ],
    models: [
      ["John Deere", "608C", 2010, 2018, null, 60_000],
      ["Case IH", "4408", 2014, 2022, null, 64_000],
    ],
  },
];
