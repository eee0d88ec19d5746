import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { INDUSTRIES } from "../../../functions/auction/lots.js";
import { DealerLotsRow } from "../../components/account/DealerLotsRow.js";
import { Eyebrow } from "../../components/common/Card.js";
import { LinkRow } from "../../components/common/LinkRow.js";
import { Notice } from "../../components/common/Notice.js";
import { useBottomPadding } from "../../components/common/Screen.js";
import { StaleBanner } from "../../components/common/StaleBanner.js";
import { ClosingPanel } from "../../components/home/ClosingPanel.js";
import { HomeHeader } from "../../components/home/HomeHeader.js";
import { IndustryTile } from "../../components/home/IndustryTile.js";
import { LotNumberBox } from "../../components/home/LotNumberBox.js";
import { colors, layout, space } from "../../constants/theme.js";
import { useCatalogueSummary } from "../../hooks/useLotLists.js";
import { useOutbidCount } from "../../hooks/useMyBids.js";
import { usePullToRefresh } from "../../hooks/usePullToRefresh.js";
import { formatCount } from "../../utils/format.js";

export const HomeScreen = ({ navigation }) => {
  const { facetsQuery, nextAuction } = useCatalogueSummary();
  const outbidCount = useOutbidCount();
  const refreshProps = usePullToRefresh(facetsQuery.refetch);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();

  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl {...refreshProps} />}
        style={styles.scrollView}
      >
        <HomeHeader>
          <ClosingPanel query={facetsQuery} nextAuction={nextAuction} />
        </HomeHeader>
        <View style={[styles.body, { paddingBottom }]}>
          <StaleBanner />
          {outbidCount > 0 && (
            <Notice
              text={`You're outbid on ${formatCount(outbidCount, "lot")}`}
              onPress={() => navigation.navigate("MyBids")}
            />
          )}
          <LotNumberBox />
          <DealerLotsRow />
          <Eyebrow>Browse by industry</Eyebrow>
          {INDUSTRIES.map((industry) => (
            <IndustryTile
              key={industry}
              industry={industry}
              facet={facetsQuery.data?.facets.industry}
            />
          ))}
          <LinkRow
            icon="search-outline"
            title="Search all lots"
            onPress={() => navigation.navigate("Results")}
          />
          <LinkRow
            icon="stats-chart-outline"
            title="Last week's results"
            onPress={() => navigation.navigate("PastResults")}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { ...layout.fill, backgroundColor: colors.greenDeep },
  scrollView: { backgroundColor: colors.background },
  body: {
    ...layout.column,
    ...layout.gutters,
    ...layout.stack,
    paddingTop: space.md,
  },
});
