import { layout } from "../constants/theme.js";

/** Screens render their own headers. `cardStyle` bounds each card's height, so its content scrolls. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: layout.fill };
