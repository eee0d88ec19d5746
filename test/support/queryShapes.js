import { union } from "es-toolkit";

// A query's shape is all that decides its index:
//   { collectionGroup, queryScope, equalityFields, orderedFields: [{ fieldPath, order }] }
// Neither SDK has a public API for inspecting a query, so the two readers below use internal
// members. indexes.test.js pins their output, so an SDK change fails a test.

const EQUALITY_OPERATORS = ["==", "in", "EQUAL", "IN", "IS_NULL"];
const RANGE_OPERATOR = /^(<|>|LESS_THAN|GREATER_THAN)/;

/** Expands `filter` to disjunctive normal form: an array of arrays of `{ fieldPath, operator }`. */
const expandFilter = (filter) => {
  if (filter.operator === "OR") return filter.operands.flatMap(expandFilter);
  if (filter.operator !== "AND") return [[filter]];

  let conjunctions = [[]];
  for (const operand of filter.operands) {
    conjunctions = conjunctions.flatMap((left) =>
      expandFilter(operand).map((right) => [...left, ...right]),
    );
  }
  return conjunctions;
};

const buildShape = (scope, conditions, orderBy) => {
  let equalityFields = [];
  const orderedFields = [...orderBy];
  for (const { fieldPath, operator } of conditions) {
    if (EQUALITY_OPERATORS.includes(operator)) {
      equalityFields = union(equalityFields, [fieldPath]).sort();
    } else if (!RANGE_OPERATOR.test(operator)) {
      throw new Error(`Unsupported operator ${operator} on field ${fieldPath}`);
    } else if (!orderedFields.some((field) => field.fieldPath === fieldPath)) {
      // Firestore orders by a range field implicitly, in the last explicit direction.
      orderedFields.push({
        fieldPath,
        order: orderBy.at(-1)?.order ?? "ASCENDING",
      });
    }
  }
  return { ...scope, equalityFields, orderedFields };
};

/** Returns one shape for each branch of `filter`, because each branch needs its own index. */
const buildShapes = ({ filter, orderBy, ...scope }) =>
  expandFilter(filter).map((conditions) =>
    buildShape(scope, conditions, orderBy),
  );

const readAdminFilter = ({ compositeFilter, fieldFilter, unaryFilter }) => {
  if (compositeFilter)
    return {
      operator: compositeFilter.op,
      operands: compositeFilter.filters.map(readAdminFilter),
    };
  const { field, op } = fieldFilter ?? unaryFilter;
  return { fieldPath: field.fieldPath, operator: op };
};

export const getAdminQueryShapes = (query) => {
  const { from, where, orderBy = [] } = query.toProto().structuredQuery;
  return buildShapes({
    collectionGroup: from[0].collectionId,
    queryScope: from[0].allDescendants ? "COLLECTION_GROUP" : "COLLECTION",
    filter: {
      operator: "AND",
      operands: where ? [readAdminFilter(where)] : [],
    },
    orderBy: orderBy.map(({ field, direction }) => ({
      fieldPath: field.fieldPath,
      order: direction,
    })),
  });
};

const readClientFilter = ({ op, field, filters }) =>
  filters
    ? { operator: op.toUpperCase(), operands: filters.map(readClientFilter) }
    : { fieldPath: field.canonicalString(), operator: op };

export const getClientQueryShapes = (query) => {
  const { collectionGroup, path, filters, explicitOrderBy } = query._query;
  return buildShapes({
    collectionGroup: collectionGroup ?? path.lastSegment(),
    queryScope: collectionGroup ? "COLLECTION_GROUP" : "COLLECTION",
    filter: { operator: "AND", operands: filters.map(readClientFilter) },
    orderBy: explicitOrderBy.map(({ field, dir }) => ({
      fieldPath: field.canonicalString(),
      order: dir === "desc" ? "DESCENDING" : "ASCENDING",
    })),
  });
};
