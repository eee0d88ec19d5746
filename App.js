import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from "react-native-safe-area-context";
import { AppErrorBoundary } from "./src/components/common/AppErrorBoundary.js";
import { SplashGate } from "./src/components/common/SplashGate.js";
import { ServicesProvider } from "./src/contexts/ServicesContext.js";
import { SessionProvider } from "./src/contexts/SessionContext.js";
import { RootNavigator } from "./src/navigation/RootNavigator.js";

/** An entry point injects `services`: see docs/architecture.md. */
export const App = ({ services }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ServicesProvider services={services}>
        <SplashGate>
          <AppErrorBoundary>
            <SessionProvider>
              <RootNavigator />
            </SessionProvider>
          </AppErrorBoundary>
        </SplashGate>
      </ServicesProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
