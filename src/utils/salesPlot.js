import { uniq } from "es-toolkit/array";
import { formatNumber } from "../../functions/auction/money.js";

const MIN_POINT_COUNT = 3;

/** Candidate x axes, in order of preference. */
const X_AXES = [
  {
    name: "hours",
    getValue: (lot) => lot.specs?.hours,
    formatValue: (hours) => `${formatNumber(hours)} h`,
  },
  { name: "year", getValue: (lot) => lot.year, formatValue: String },
];

/** Returns a linear scale from the range of `values` to [0, 1], with ticks at both ends. */
const createScale = (values) => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const normalize = (value) => (max > min ? (value - min) / (max - min) : 0.5);
  return {
    normalize,
    ticks: uniq([min, max]).map((value) => ({
      value,
      position: normalize(value),
    })),
  };
};

/**
 * Builds a scatter plot of price against hours or year, with coordinates in [0, 1]. `lotX` is the
 * x coordinate of `lot`, or null. Returns null if fewer than `MIN_POINT_COUNT` sales have either value.
 */
export const buildSalesPlot = (lot, sales) => {
  const filterByAxis = (lots, { getValue }) =>
    lots.filter((item) => getValue(item) != null);
  const xAxis = X_AXES.find(
    (axis) => filterByAxis(sales, axis).length >= MIN_POINT_COUNT,
  );
  if (!xAxis) return null;

  const plottedSales = filterByAxis(sales, xAxis);
  const xScale = createScale(
    filterByAxis([lot, ...sales], xAxis).map(xAxis.getValue),
  );
  const yScale = createScale(
    plottedSales.map(({ currentPrice }) => currentPrice),
  );
  const lotValue = xAxis.getValue(lot);
  return {
    xAxis,
    xTicks: xScale.ticks,
    yTicks: yScale.ticks,
    lotX: lotValue == null ? null : xScale.normalize(lotValue),
    points: plottedSales.map((sale) => ({
      id: sale.id,
      x: xScale.normalize(xAxis.getValue(sale)),
      y: yScale.normalize(sale.currentPrice),
    })),
  };
};
