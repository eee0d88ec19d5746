import { useIsFocused } from "@react-navigation/native";
import { useEvent } from "expo";
import { VideoView, useVideoPlayer } from "expo-video";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, layout, space } from "../../constants/theme.js";
import { useFirstPhotoKey, useMediaUrl } from "../../hooks/useLotDetails.js";
import { IconCircle } from "../common/Icon.js";
import { Spinner } from "../common/Spinner.js";
import { Text } from "../common/Text.js";
import { Touchable } from "../common/Touchable.js";
import { Photo } from "./Photo.js";

const Player = ({ mediaKey }) => {
  const player = useVideoPlayer(useMediaUrl(mediaKey));
  const { status } = useEvent(player, "statusChange", {
    status: player.status,
  });
  useEffect(() => {
    player.play();
  }, [player]);

  if (status === "error") {
    return (
      <Text variant="heading" color={colors.textInverse}>
        {"This video can't be played now"}
      </Text>
    );
  }
  return (
    <>
      <VideoView
        player={player}
        playsInline
        surfaceType="textureView"
        style={styles.player}
      />
      {status === "loading" && (
        <Spinner size="large" color={colors.textInverse} />
      )}
    </>
  );
};

/** Loads the video only when pressed, and stops it when it is no longer visible. */
export const Video = ({ lot, mediaKey, isCurrent, style }) => {
  const [isPlaying, setIsPlaying] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = isFocused && isCurrent;
  if (isPlaying && !isVisible) setIsPlaying(false);

  return (
    <View style={style}>
      <Photo
        mediaKey={useFirstPhotoKey(lot)}
        industry={lot.industry}
        style={layout.fill}
      />
      <View style={styles.overlay}>
        {isPlaying ? (
          <Player mediaKey={mediaKey} />
        ) : (
          <Touchable
            label="Play video"
            disabled={!isCurrent}
            onPress={() => setIsPlaying(true)}
            style={styles.play}
          >
            <IconCircle name="play" />
            <Text variant="heading" color={colors.textInverse}>
              Play video
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    ...layout.center,
    position: "absolute",
    inset: 0,
    backgroundColor: colors.overlay,
  },
  play: { ...layout.center, gap: space.sm },
  player: { position: "absolute", width: "100%", height: "100%" },
});
