import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { attempt, combinations, isEqual, range } from "es-toolkit";
import { Filter } from "firebase-admin/firestore";
import { initializeApp } from "firebase/app";
import * as client from "firebase/firestore";
import { ROOT } from "../../dev/emulators/environment.js";
import { PROJECT_ID } from "../../dev/settings.js";
import {
  getAdminQueryShapes,
  getClientQueryShapes,
} from "../support/queryShapes.js";
import { db as adminDb } from "../support/server.js";

// The emulator runs any query without an index, so these tests compare each query builder with
// firestore.indexes.json. No query is sent.

const { indexes, fieldOverrides } = JSON.parse(
  fs.readFileSync(path.join(ROOT, "firestore.indexes.json")),
);
const clientDb = client.getFirestore(initializeApp({ projectId: PROJECT_ID }));

const SOURCES = [
  { directory: "functions", db: adminDb, getShapes: getAdminQueryShapes },
  {
    directory: "scripts/operator",
    db: adminDb,
    getShapes: getAdminQueryShapes,
  },
  { directory: "src", db: clientDb, getShapes: getClientQueryShapes },
];

/** An index on one of these fields alone caps its collection at 500 writes a second. */
const SEQUENTIAL_FIELDS = {
  alerts: ["createdAt", "readAt"],
  bidEvents: ["createdAt"],
  bidLedger: ["arrivedAt"],
  lots: ["updatedAt"],
  maxBids: ["createdAt", "updatedAt"],
  sales: ["createdAt"],
  threads: ["lastMessageAt"],
  watches: ["createdAt"],
};

/** 1 is valid as an id, a time, a count and a flag. A plural parameter takes an array. */
const getSampleValue = (parameterName) =>
  parameterName.endsWith("s") ? ["sample"] : 1;

/** Calls `buildQuery` with every subset of its parameters, and returns the queries that are valid. */
const buildQueryVariants = (buildQuery, db) => {
  const parameters = new Map();
  const recordParameter = (_target, name) => {
    parameters.set(name, getSampleValue(name));
    return parameters.get(name);
  };
  buildQuery(db, new Proxy({}, { get: recordParameter }));

  const subsets = range(parameters.size + 1).flatMap((size) =>
    combinations([...parameters], size),
  );
  return subsets.flatMap((subset) => {
    const [error, query] = attempt(() =>
      buildQuery(db, Object.fromEntries(subset)),
    );
    return error ? [] : [query];
  });
};

/** Returns `{ name, shapes }` for each export of each queries.js under `directory`. */
const loadBuilders = async ({ directory, db, getShapes }) => {
  const builders = [];
  const files = fs
    .readdirSync(path.join(ROOT, directory), { recursive: true })
    .filter(
      (file) =>
        path.basename(file) === "queries.js" && !file.includes("node_modules"),
    );
  for (const file of files) {
    const queryModule = await import(
      pathToFileURL(path.join(ROOT, directory, file))
    );
    for (const [exportName, buildQuery] of Object.entries(queryModule)) {
      builders.push({
        name: `${exportName} in ${directory}/${file}`,
        shapes: buildQueryVariants(buildQuery, db).flatMap(getShapes),
      });
    }
  }
  assert.ok(builders.length > 0, `No query builder found under ${directory}`);
  return builders;
};

const matchesCompositeIndex = (shape, index) => {
  const equalityCount = shape.equalityFields.length;
  const prefix = index.fields
    .slice(0, equalityCount)
    .map(({ fieldPath }) => fieldPath);
  return isEqual(shape, {
    collectionGroup: index.collectionGroup,
    queryScope: index.queryScope,
    equalityFields: prefix.sort(),
    orderedFields: index.fields.slice(equalityCount),
  });
};

const hasSingleFieldIndex = (
  { collectionGroup, queryScope },
  { fieldPath, order },
) => {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup &&
      candidate.fieldPath === fieldPath.split(".")[0],
  );
  if (!override) return queryScope === "COLLECTION";
  return override.indexes.some((index) =>
    isEqual(index, { queryScope, order }),
  );
};

/** Single-field indexes serve any number of equalities, or else one ordered field. */
const isIndexed = (shape) => {
  const { equalityFields, orderedFields } = shape;
  if (indexes.some((index) => matchesCompositeIndex(shape, index))) return true;
  if (orderedFields.length === 0)
    return equalityFields.every((fieldPath) =>
      hasSingleFieldIndex(shape, { fieldPath, order: "ASCENDING" }),
    );
  return (
    equalityFields.length === 0 &&
    orderedFields.length === 1 &&
    hasSingleFieldIndex(shape, orderedFields[0])
  );
};

const builders = (await Promise.all(SOURCES.map(loadBuilders))).flat();

for (const { name, shapes } of builders) {
  test(`${name} has its indexes`, () => {
    assert.deepEqual(
      shapes.filter((shape) => !isIndexed(shape)),
      [],
    );
  });
}

test("every composite index serves a query", () => {
  const shapes = builders.flatMap((builder) => builder.shapes);
  const unusedIndexes = indexes.filter(
    (index) => !shapes.some((shape) => matchesCompositeIndex(shape, index)),
  );
  assert.deepEqual(unusedIndexes, []);
});

test("no sequential timestamp has a single-field index", () => {
  for (const [collectionId, fields] of Object.entries(SEQUENTIAL_FIELDS)) {
    for (const field of fields) {
      const override = fieldOverrides.find(
        ({ collectionGroup, fieldPath }) =>
          collectionGroup === collectionId && fieldPath === field,
      );
      assert.deepEqual(override?.indexes, [], `${collectionId}.${field}`);
    }
  }
});

test("queries without an index are detected", () => {
  const unindexedQueries = [
    adminDb.collection("lots").where("city", "==", "Kearney").orderBy("year"),
    adminDb.collection("lots").orderBy("updatedAt"),
    adminDb
      .collection("watches")
      .where("userId", "==", "any")
      .orderBy("createdAt", "asc"),
    adminDb.collectionGroup("messages").where("side", "==", "dealer"),
  ];
  assert.deepEqual(
    unindexedQueries.flatMap(getAdminQueryShapes).map(isIndexed),
    [false, false, false, false],
  );
});

test("both SDK readers give each branch of an OR query its shape", () => {
  const expected = ["senderId", "side"].map((field) => ({
    collectionGroup: "messages",
    queryScope: "COLLECTION_GROUP",
    equalityFields: [field],
    orderedFields: [
      { fieldPath: "createdAt", order: "DESCENDING" },
      { fieldPath: "readAt", order: "DESCENDING" },
    ],
  }));
  const adminQuery = adminDb
    .collectionGroup("messages")
    .where(
      Filter.or(
        Filter.where("senderId", "==", 1),
        Filter.where("side", "==", 1),
      ),
    )
    .where("readAt", ">", 1)
    .orderBy("createdAt", "desc");
  const clientQuery = client.query(
    client.collectionGroup(clientDb, "messages"),
    client.and(
      client.or(
        client.where("senderId", "==", 1),
        client.where("side", "==", 1),
      ),
      client.where("readAt", ">", 1),
    ),
    client.orderBy("createdAt", "desc"),
  );
  assert.deepEqual(getAdminQueryShapes(adminQuery), expected);
  assert.deepEqual(getClientQueryShapes(clientQuery), expected);
});
