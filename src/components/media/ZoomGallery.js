import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Gallery } from "react-native-zoom-toolkit";
import { colors, layout, space } from "../../constants/theme.js";
import { useMedia } from "../../hooks/useLotDetails.js";
import { IconButton } from "../common/IconButton.js";
import { Text } from "../common/Text.js";
import { Photo } from "./Photo.js";

/** A full-screen photo pager with pinch and double-tap zoom. */
export const ZoomGallery = ({ lot, initialKey, onClose }) => {
  const galleryRef = useRef(null);
  const photos = useMedia(lot).filter(({ type }) => type === "photo");
  const initialIndex = Math.max(
    0,
    photos.findIndex(({ key }) => key === initialKey),
  );
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { width, height } = useWindowDimensions();

  const renderSlide = ({ key }, index) => (
    <Photo
      mediaKey={key}
      industry={lot.industry}
      label={`Photo ${index + 1}, full screen`}
      contentFit="contain"
      style={[styles.dark, { width, height: height * 0.75 }]}
    />
  );
  const handleStep = (offset) =>
    galleryRef.current.setIndex(currentIndex + offset);

  return (
    <SafeAreaView style={[layout.fill, styles.dark]}>
      <StatusBar style="light" />
      <View style={styles.toolbar}>
        <Text variant="title" role="heading" color={colors.textInverse}>
          {currentIndex + 1} of {photos.length}
        </Text>
        <IconButton icon="close" tone="dark" label="Close" onPress={onClose} />
      </View>
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        renderItem={renderSlide}
        onIndexChange={setCurrentIndex}
      />
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-back"
          label="Previous"
          tone="dark"
          disabled={!photos[currentIndex - 1]}
          onPress={() => handleStep(-1)}
        />
        <Text
          variant="caption"
          color={colors.border}
          isCentered
          style={layout.fill}
        >
          Pinch or double-tap to zoom
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next"
          tone="dark"
          disabled={!photos[currentIndex + 1]}
          onPress={() => handleStep(1)}
        />
      </View>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  dark: { backgroundColor: colors.backgroundDark },
  toolbar: { ...layout.spaceBetween, padding: space.lg },
});
