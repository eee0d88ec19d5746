import { ErrorBoundary } from "react-error-boundary";
import { StyleSheet, View } from "react-native";
import { colors, layout } from "../../constants/theme.js";
import { useServices } from "../../contexts/ServicesContext.js";
import { Button } from "./Button.js";
import { StatusCard } from "./StatusMessage.js";

const ErrorFallback = ({ resetErrorBoundary }) => (
  <View style={styles.container}>
    <View style={[layout.column, layout.gutters]}>
      <StatusCard
        icon="construct-outline"
        tone="red"
        title="Something went wrong"
        text="Your bids are safe on our server."
      >
        <Button title="Back to Hammerday" onPress={resetErrorBoundary} />
      </StatusCard>
    </View>
  </View>
);

/** Reports render errors. A reset clears the public queries, which may have caused the error. */
export const AppErrorBoundary = ({ onReset, children }) => {
  const { crashReporter, clearPublicQueries } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorFallback}
      onError={(error) => crashReporter.reportError(error)}
      onReset={() => {
        clearPublicQueries();
        onReset?.();
      }}
    >
      {children}
    </ErrorBoundary>
  );
};

const styles = StyleSheet.create({
  container: {
    ...layout.fill,
    justifyContent: "center",
    backgroundColor: colors.background,
  },
});
