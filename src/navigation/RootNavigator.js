import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState } from "react";
import { BidSheet } from "../components/bidding/BidSheet.js";
import { AppErrorBoundary } from "../components/common/AppErrorBoundary.js";
import { Toast } from "../components/common/Toast.js";
import { colors } from "../constants/theme.js";
import { useServices } from "../contexts/ServicesContext.js";
import { useSession } from "../contexts/SessionContext.js";
import { useNotificationPresses } from "../hooks/useAlerts.js";
import { useOnChange } from "../hooks/useOnChange.js";
import { usePushRegistration } from "../hooks/usePush.js";
import { SignInScreen } from "../screens/auth/SignInScreen.js";
import { ForgotPasswordScreen } from "../screens/auth/ForgotPasswordScreen.js";
import { TermsScreen } from "../screens/auth/TermsScreen.js";
import { AlertsScreen } from "../screens/main/AlertsScreen.js";
import { DealerLotsScreen } from "../screens/main/DealerLotsScreen.js";
import { DirectionsScreen } from "../screens/main/DirectionsScreen.js";
import { EditProfileScreen } from "../screens/main/EditProfileScreen.js";
import { GalleryScreen } from "../screens/main/GalleryScreen.js";
import { LotScreen } from "../screens/main/LotScreen.js";
import { ThreadScreen } from "../screens/main/ThreadScreen.js";
import { createLinkingConfig } from "./linking.js";
import { STACK_OPTIONS } from "./stackOptions.js";
import { Tabs } from "./Tabs.js";

const Stack = createStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.green,
    background: colors.background,
  },
};
const DOCUMENT_TITLE = { formatter: () => "Hammerday" };
const INITIAL_STATE = { routes: [{ name: "Tabs" }] };

/** Gives each lot and each thread its own stack entry. */
const getRouteId = ({ params }) => [params.lotId, params.bidderId].join();

const PushHandler = () => {
  usePushRegistration();
  useNotificationPresses();
  return null;
};

export const RootNavigator = () => {
  const { linkPrefix } = useServices();
  const { userId } = useSession();
  const navigation = useNavigationContainerRef();
  const [linking] = useState(() => createLinkingConfig(linkPrefix));
  const [isReady, setIsReady] = useState(false);

  const resetNavigation = () => navigation.resetRoot(INITIAL_STATE);
  useOnChange(userId, (previousUserId) => {
    if (previousUserId && isReady) resetNavigation();
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={({ children }) => (
          <AppErrorBoundary onReset={resetNavigation}>
            {children}
          </AppErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Lot"
          getComponent={() => LotScreen}
          getId={getRouteId}
        />
        <Stack.Screen
          name="Gallery"
          getComponent={() => GalleryScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Directions" getComponent={() => DirectionsScreen} />
        <Stack.Screen
          name="Thread"
          getComponent={() => ThreadScreen}
          getId={getRouteId}
        />
        <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
        <Stack.Screen name="DealerLots" getComponent={() => DealerLotsScreen} />
        <Stack.Screen
          name="EditProfile"
          getComponent={() => EditProfileScreen}
        />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Screen
          name="ForgotPassword"
          getComponent={() => ForgotPasswordScreen}
        />
        <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      </Stack.Navigator>
      {isReady && <PushHandler />}
      <Toast />
      <BidSheet />
    </NavigationContainer>
  );
};
