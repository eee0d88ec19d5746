import { createDevFunctions } from "./devFunctions.js";

const functions = createDevFunctions();

// The emulator loads this file with require(), which takes this export as the whole module.
export { functions as "module.exports" };
