import { StyleSheet } from "react-native";
import { space } from "../../constants/theme.js";
import { useIsOnline } from "../../hooks/useConnection.js";
import { Button } from "./Button.js";
import { Notice } from "./Notice.js";
import { Spinner } from "./Spinner.js";
import { StatusCard } from "./StatusMessage.js";
import { Text } from "./Text.js";

/** Renders the loading, offline or error state of a `query` that has no data. */
export const QueryFallback = ({ query: { isError, refetch }, skeleton }) => {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <StatusCard
        icon="cloud-offline-outline"
        tone="amber"
        title="Not saved on this phone"
        text="This will load as soon as your signal is back."
      />
    );
  }
  if (!isError)
    return skeleton ?? <Spinner size="large" style={styles.spinner} />;
  return (
    <StatusCard
      icon="warning-outline"
      tone="red"
      title="This didn't load"
      text={
        refetch
          ? "Check your signal, then try again."
          : "We keep trying while you're here."
      }
    >
      {refetch && <Button title="Try again" onPress={refetch} />}
    </StatusCard>
  );
};

/** A one-line `QueryFallback`, for a section of a screen. */
export const InlineQueryFallback = ({ query: { isError, refetch } }) => {
  const isOnline = useIsOnline();
  if (!isOnline)
    return <Text variant="caption">Loads when your signal is back.</Text>;
  return isError ? (
    <Notice text="This didn't load. Try again" onPress={() => refetch()} />
  ) : (
    <Spinner />
  );
};

const styles = StyleSheet.create({ spinner: { margin: space.xxl } });
