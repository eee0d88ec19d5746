import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import {
  auctionStateAt,
  lotStateIn,
} from "../../../functions/auction/windows.js";
import { PHASE_DISPLAY } from "../../constants/labels.js";
import {
  colors,
  layout,
  size,
  space,
  typography,
} from "../../constants/theme.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useServerTime } from "../../hooks/useServerTime.js";
import { splitDuration } from "../../utils/duration.js";
import { formatCount, joinWithDots } from "../../utils/format.js";
import { Card } from "../common/Card.js";
import { InlineQueryFallback } from "../common/QueryFallback.js";
import { Tag } from "../common/Tag.js";
import { Text } from "../common/Text.js";

const LargeCountdown = ({ endTime }) => {
  const remainingMs = useServerTime((now) => endTime - now);
  return (
    <Text variant="display" role="timer" numberOfLines={1} adjustsFontSizeToFit>
      {splitDuration(remainingMs, 3).map(({ digits, suffix }) => (
        <Fragment key={suffix}>
          {digits}
          <Text variant="title" color={colors.textMuted} style={styles.unit}>
            {`${suffix}  `}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
};

const NextAuction = ({ endAt, lotCount }) => {
  const { formatDateTime } = useLocale();
  const phase = useServerTime((now) => lotStateIn(auctionStateAt(endAt, now)));
  return (
    <>
      <View style={layout.spaceBetween}>
        <Text variant="eyebrow">Next auction closes in</Text>
        <Tag {...PHASE_DISPLAY[phase]} />
      </View>
      <LargeCountdown endTime={endAt} />
      <Text variant="caption">
        {joinWithDots(formatDateTime(endAt), formatCount(lotCount, "lot"))}
      </Text>
    </>
  );
};

/** Shows the countdown to the close of `nextAuction`. */
export const ClosingPanel = ({ query, nextAuction }) => (
  <Card style={styles.panel}>
    {nextAuction && <NextAuction {...nextAuction} />}
    {!query.data && <InlineQueryFallback query={query} />}
    {query.data && !nextAuction && (
      <>
        <Text variant="title">The next catalogue is on its way</Text>
        <Text variant="caption">
          Auctions close every Wednesday at 10:00 AM Central.
        </Text>
      </>
    )}
  </Card>
);

const styles = StyleSheet.create({
  panel: { minHeight: size.photo + space.lg, justifyContent: "center", gap: 0 },
  // A smaller line height on a nested Text would clip the digits on Android.
  unit: { lineHeight: typography.display.lineHeight },
});
