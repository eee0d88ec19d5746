import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Carousel } from "react-native-reanimated-carousel";
import { layout, radius, size, space } from "../../constants/theme.js";
import { useMedia } from "../../hooks/useLotDetails.js";
import { IconButton } from "../common/IconButton.js";
import { Tag } from "../common/Tag.js";
import { Photo } from "./Photo.js";
import { Video } from "./Video.js";

/** The horizontal distance, in points, that separates a swipe from a tap or a vertical scroll. */
const SWIPE_THRESHOLD = 10;

const configurePanGesture = (pan) =>
  pan.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);

/** A carousel of a lot's photos and videos. Tapping a photo opens it full screen. */
export const Gallery = ({ lot }) => {
  const navigation = useNavigation();
  const media = useMedia(lot);
  const [currentIndex, setCurrentIndex] = useState(0);
  const handleExpand = () =>
    navigation.navigate("Gallery", {
      lotId: lot.id,
      mediaKey: media[currentIndex].key,
    });

  const renderSlide = ({ item, index }) =>
    item.type === "video" ? (
      <Video
        lot={lot}
        mediaKey={item.key}
        isCurrent={index === currentIndex}
        style={layout.fill}
      />
    ) : (
      <GestureDetector
        touchAction="pan-y"
        gesture={Gesture.Tap()
          .maxDistance(SWIPE_THRESHOLD)
          .runOnJS(true)
          .onStart(handleExpand)}
      >
        <View collapsable={false} style={layout.fill}>
          <Photo
            mediaKey={item.key}
            industry={lot.industry}
            label={`Photo ${index + 1}`}
            style={layout.fill}
          />
        </View>
      </GestureDetector>
    );

  if (media.length === 0) {
    return (
      <View style={[styles.frame, styles.emptyFrame]}>
        <Photo
          industry={lot.industry}
          iconSize={size.iconCircle}
          style={layout.fill}
        />
        <View style={styles.counter}>
          <Tag tone="neutral" icon="image-outline" label="No photos yet" />
        </View>
      </View>
    );
  }
  return (
    <View testID="gallery" style={styles.frame}>
      <Carousel
        data={media}
        loop={false}
        renderWindowSize={3}
        renderItem={renderSlide}
        onSnapToItem={setCurrentIndex}
        onConfigurePanGesture={configurePanGesture}
        style={layout.fill}
      />
      {media[currentIndex]?.type === "photo" && (
        <IconButton
          icon="expand-outline"
          tone="neutral"
          label="View full screen"
          onPress={handleExpand}
          style={styles.expand}
        />
      )}
      <View style={styles.counter}>
        <Tag
          tone="dark"
          icon={
            media.some(({ type }) => type === "video") ? "videocam" : "images"
          }
          label={`${currentIndex + 1} / ${media.length}`}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 3 / 2,
    borderRadius: radius.lg,
    overflow: "hidden",
  },
  emptyFrame: { aspectRatio: 5 / 2 },
  expand: { position: "absolute", top: space.sm, right: space.sm },
  counter: {
    position: "absolute",
    right: space.md,
    bottom: space.md,
    pointerEvents: "none",
  },
});
