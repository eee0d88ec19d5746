import { colors } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { useWatch } from "../../hooks/useWatches.js";
import { IconButton } from "../common/IconButton.js";

export const WatchStar = ({ lot, isTransparent, style }) => {
  const isOnline = useIsOnline();
  const { isWatched, toggleWatch } = useWatch(lot.id);
  const iconColor = isWatched ? colors.amberDeep : colors.textMuted;
  return (
    <IconButton
      role="checkbox"
      aria-checked={isWatched}
      label={`Watch lot ${lot.lotNumber}`}
      icon={isWatched ? "star" : "star-outline"}
      tone={isWatched ? "amber" : "green"}
      color={isTransparent ? iconColor : undefined}
      disabled={!isOnline}
      onPress={toggleWatch}
      style={style}
    />
  );
};
