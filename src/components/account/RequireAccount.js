import { Fragment } from "react";
import { useSession } from "../../contexts/SessionContext.js";
import { useRequireAuth } from "../../hooks/useAuthGuard.js";
import { useSignOut } from "../../hooks/useAccount.js";
import { Button } from "../common/Button.js";
import { ScreenBody } from "../common/Screen.js";
import { StatusCard } from "../common/StatusMessage.js";
import { QueryFallback } from "../common/QueryFallback.js";

/** Renders `children` for a registered user, and a sign-in prompt otherwise. */
export const RequireAccount = ({ children, ...statusProps }) => {
  const { status, dealerId } = useSession();
  const requireAuth = useRequireAuth();
  const signOut = useSignOut();

  // `key` remounts `children` when `dealerId` changes, which drops the previous dealer's state.
  if (status === "registered")
    return <Fragment key={dealerId}>{children}</Fragment>;
  return (
    <ScreenBody>
      {status === "loading" && <QueryFallback query={{}} />}
      {status === "guest" && (
        <StatusCard {...statusProps}>
          <Button title="Sign in or register" onPress={requireAuth} />
        </StatusCard>
      )}
      {status === "unregistered" && (
        <StatusCard
          icon="person-add-outline"
          title="Your registration isn't finished"
          text="A few details are all that's left."
        >
          <Button title="Finish registering" onPress={requireAuth} />
        </StatusCard>
      )}
      {status !== "guest" && (
        <Button variant="text" title="Sign out" onPress={signOut.mutate} />
      )}
    </ScreenBody>
  );
};
