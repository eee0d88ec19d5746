import { geoMercator, geoPath } from "d3-geo";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";
import { feature, mesh } from "topojson-client";
import states from "us-atlas/states-10m.json";
import world from "world-atlas/countries-110m.json";
import { colors, fonts, typography } from "../../src/constants/theme.js";

const MARKER_PATH = "M0 0C-4-10-13-17-13-27a13 13 0 1 1 26 0C13-17 4-10 0 0Z";
const MARGIN_DEGREES = 6;

const MapSvg = ({ width, height, pin, user, label }) => {
  const corners = [pin, user ?? pin].flatMap(([lng, lat]) =>
    [-MARGIN_DEGREES, MARGIN_DEGREES].map((margin) => [
      lng + margin,
      lat + margin,
    ]),
  );
  const projectPoint = geoMercator()
    .fitSize([width, height], { type: "MultiPoint", coordinates: corners })
    .clipExtent([
      [-9, -9],
      [width + 9, height + 9],
    ]);
  const toSvgPath = geoPath(projectPoint);
  const [x, y] = projectPoint(pin);
  const [userX, userY] = projectPoint(user ?? pin);

  return (
    <Svg width={width} height={height}>
      <Path
        d={toSvgPath(feature(world, world.objects.countries))}
        fill={colors.greenTint}
        stroke={colors.borderStrong}
      />
      <Path
        d={toSvgPath(mesh(states, states.objects.states, (a, b) => a !== b))}
        fill="none"
        stroke={colors.borderStrong}
        strokeWidth={0.6}
      />
      {user && (
        <G testID="map-position">
          <Line
            x1={userX}
            y1={userY}
            x2={x}
            y2={y}
            stroke={colors.blue}
            strokeWidth={2}
            strokeDasharray={5}
          />
          <Circle
            cx={userX}
            cy={userY}
            r={8}
            fill={colors.blue}
            stroke={colors.surface}
            strokeWidth={3}
          />
        </G>
      )}
      <G testID="map-pin" transform={`translate(${x} ${y})`}>
        <Path d={MARKER_PATH} fill={colors.greenDeep} />
        <Circle cy={-27} r={5} fill={colors.amber} />
        <Text
          y={18}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={typography.body.fontSize}
          fill={colors.text}
        >
          {label}
        </Text>
      </G>
    </Svg>
  );
};

/** The dev `MapView`: an SVG of borders from Natural Earth and the US Census Bureau, with projected markers. */
export const OutlineMap = ({ lat, lng, label, position }) => {
  const [mapSize, setMapSize] = useState(null);
  return (
    <View
      role="img"
      aria-label={`Map with a pin at ${label}`}
      onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
      style={styles.container}
    >
      {mapSize?.width > 0 && (
        <MapSvg
          {...mapSize}
          pin={[lng, lat]}
          user={position && [position.lng, position.lat]}
          label={label}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.blueTint,
  },
});
