/** `initialRouteName` keeps the tabs below a deep-linked screen, so Back always has a target. */
export const createLinkingConfig = (linkPrefix) => ({
  prefixes: [linkPrefix, "hammerday://"],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Browse: {
            initialRouteName: "Home",
            screens: { Home: "", Results: "lots", PastResults: "results" },
          },
          MyBids: "bids",
          WatchList: "watching",
          Messages: "messages",
          Account: "account",
        },
      },
      Lot: "lot/:lotId",
      Gallery: "lot/:lotId/photos",
      Directions: "lot/:lotId/directions",
      Thread: "messages/:lotId/:bidderId",
      Alerts: "alerts",
      DealerLots: "dealer",
      EditProfile: "account/edit",
      SignIn: "sign-in",
      ForgotPassword: "forgot-password",
      Terms: "terms",
    },
  },
});
