import { ScreenBody } from "../common/Screen.js";
import { QueryFallback } from "../common/QueryFallback.js";
import { BrowsePrompt } from "./BrowsePrompt.js";

/** Renders while `query` has no lot: loading, offline, error or not found. */
export const LotFallback = ({ query }) => (
  <ScreenBody>
    {query.data === null ? (
      <BrowsePrompt
        icon="help-outline"
        tone="amber"
        title="No such lot"
        text="The link may be cut short."
      />
    ) : (
      <QueryFallback query={query} />
    )}
  </ScreenBody>
);
