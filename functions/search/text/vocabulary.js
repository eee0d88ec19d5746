/** What buyers say, and the terms that catalogues have for it. */
const NICKNAMES = new Map(
  Object.entries({
    bulldozer: ["dozer"],
    cat: ["caterpillar"],
    caterpillar: ["cat"],
    chevrolet: ["chevy"],
    chevy: ["chevrolet"],
    digger: ["excavator"],
    disc: ["disk"],
    disk: ["disc"],
    feet: ["ft"],
    foot: ["ft"],
    gal: ["gallon"],
    gallon: ["gal"],
    genset: ["generator"],
    golfcart: ["clubcar", "ezgo"],
    ih: ["international"],
    ihc: ["international"],
    jd: ["deere"],
    johndeere: ["deere", "jd"],
    kw: ["kenworth"],
    manlift: ["boomlift", "mastlift"],
    mf: ["massey"],
    nh: ["newholland"],
    reefer: ["refrigerated"],
    roller: ["compactor"],
    saint: ["st"],
    semi: ["trucktractor", "heavytruck"],
    skidloader: ["skidsteer"],
    st: ["saint"],
    trackhoe: ["excavator"],
    tyre: ["tire"],
    usa: ["unitedstates"],
    utv: ["utilityvehicle"],
    vw: ["volkswagen"],
  }),
);

/** Words of the trade that also start unrelated ones: cargo, cattle, discharge, ramp…. */
const WHOLE_WORDS = new Set(["car", "cat", "disc", "ram", "truck", "van"]);

const FILLERS = new Set(
  "and at for in lot near of or sale the used with".split(" "),
);

/** What buyers add and many catalogues leave out. */
const QUALIFIERS = new Set(
  "big compact duty large mini small super".split(" "),
);

export const isQualifier = (term) => QUALIFIERS.has(term);

export const isWholeWord = (term) => WHOLE_WORDS.has(term);

export const isFiller = (term) => FILLERS.has(term);

export const couldBeName = (term) =>
  NICKNAMES.has(term) || /^\p{L}{3}/u.test(term);

const singularsOf = (term) =>
  /\p{L}{2}[^s\d]s$/u.test(term)
    ? [
        term.slice(0, -1),
        term.replace(/ies$/, "y").replace(/(?<=[sxz]|[cs]h)es$/, ""),
      ]
    : [];

export const pluralsOf = (term) =>
  /\p{L}{3}$/u.test(term)
    ? [
        `${term.replace(/(?<=[^aeiou])y$/, "ie").replace(/([sxz]|[cs]h)$/, "$1e")}s`,
      ]
    : [];

/** A term and all that mean the same: its singular, its plural and what it is a nickname for. */
export const meaningsOf = (term) =>
  new Set(
    [term, ...singularsOf(term)]
      .flatMap((form) => [form, ...(NICKNAMES.get(form) ?? [])])
      .flatMap((form) => [form, ...pluralsOf(form)]),
  );
