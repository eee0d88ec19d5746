import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { colors, size } from "../../constants/theme.js";

const INITIAL_ZOOM = { latitudeDelta: 0.5, longitudeDelta: 0.5 };
const EDGE_PADDING = {
  top: size.iconCircle,
  right: size.iconCircle,
  bottom: size.iconCircle,
  left: size.iconCircle,
};

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/** The production `MapView`: a marker at `lat`, `lng`, and the user's `position` if available. */
export const GoogleMap = ({ lat, lng, label, position }) => {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const markerCoordinate = toCoordinate({ lat, lng });

  useEffect(() => {
    if (!isReady || !position) return;
    mapRef.current.fitToCoordinates(
      [{ lat, lng }, position].map(toCoordinate),
      {
        edgePadding: EDGE_PADDING,
      },
    );
  }, [isReady, lat, lng, position]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={{ ...markerCoordinate, ...INITIAL_ZOOM }}
      showsUserLocation={Boolean(position)}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    >
      <Marker
        coordinate={markerCoordinate}
        title={label}
        pinColor={colors.green}
      />
    </MapView>
  );
};
