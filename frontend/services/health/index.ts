import { SIMULATED } from "../simulated";
import { platformStore } from "./platform_store";
import { simulatedStore } from "./simulated_store";

export const healthStore = SIMULATED ? simulatedStore : platformStore;
