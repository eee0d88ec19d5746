import { Fragment, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Text as SvgText } from "react-native-svg";
import { formatMoney } from "../../../functions/auction/money.js";
import {
  colors,
  fonts,
  size,
  space,
  typography,
} from "../../constants/theme.js";
import { buildSalesPlot } from "../../utils/salesPlot.js";

const MARGIN = {
  left: 2 * space.xxl + space.lg,
  right: space.xl,
  top: space.xl + space.xs,
  bottom: space.xxl,
};
const LABEL_STYLE = {
  fontFamily: fonts.medium,
  fontSize: typography.tag.fontSize,
  fill: colors.textMuted,
};

/** A scatter plot of `sales` prices against hours or year, with a marker line for `lot`. */
export const SalesChart = ({ lot, sales }) => {
  const [width, setWidth] = useState(0);
  const plot = buildSalesPlot(lot, sales);
  if (!plot) return null;

  const toPixelX = (position) =>
    MARGIN.left + position * (width - MARGIN.left - MARGIN.right);
  const toPixelY = (position) =>
    MARGIN.top + (1 - position) * (size.chart - MARGIN.top - MARGIN.bottom);

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${plot.points.length} sale prices against ${plot.xAxis.name}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={size.chart}>
        {plot.yTicks.map(({ position, value }) => (
          <Fragment key={value}>
            <Line
              x1={toPixelX(0) - space.md}
              x2={width}
              y1={toPixelY(position)}
              y2={toPixelY(position)}
              stroke={colors.border}
            />
            <SvgText y={toPixelY(position) + space.xs} {...LABEL_STYLE}>
              {formatMoney(value, lot.currency)}
            </SvgText>
          </Fragment>
        ))}
        {plot.xTicks.map(({ position, value }) => (
          <SvgText
            key={value}
            x={toPixelX(position)}
            y={size.chart - space.sm}
            textAnchor="middle"
            {...LABEL_STYLE}
          >
            {plot.xAxis.formatValue(value)}
          </SvgText>
        ))}
        {plot.lotX !== null && (
          <>
            <Line
              x1={toPixelX(plot.lotX)}
              x2={toPixelX(plot.lotX)}
              y1={space.lg}
              y2={toPixelY(0) + space.md}
              stroke={colors.amberDeep}
              strokeDasharray={space.xs}
            />
            <SvgText
              x={toPixelX(plot.lotX)}
              y={space.md}
              textAnchor="middle"
              {...LABEL_STYLE}
              fill={colors.amberDeep}
            >
              This lot
            </SvgText>
          </>
        )}
        {plot.points.map(({ id, x, y }) => (
          <Circle
            key={id}
            cx={toPixelX(x)}
            cy={toPixelY(y)}
            r={space.sm}
            fill={colors.green}
            stroke={colors.surface}
          />
        ))}
      </Svg>
    </View>
  );
};
