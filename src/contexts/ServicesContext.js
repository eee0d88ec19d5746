import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { createContext, use, useEffect, useState } from "react";
import { subscribeToPushes } from "../services/alerts/push.js";
import { createRuntime } from "../services/createRuntime.js";

const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);

/** Starts the app's services on mount and stops them on unmount. */
export const ServicesProvider = ({ services, children }) => {
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => runtime.clock.startTicking(), [runtime]);
  useEffect(() => runtime.connection.startMonitoring(), [runtime]);
  useEffect(() => subscribeToPushes(runtime), [runtime]);

  return (
    <ServicesContext value={runtime}>
      <PersistQueryClientProvider
        client={runtime.queryClient}
        persistOptions={runtime.persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </ServicesContext>
  );
};
