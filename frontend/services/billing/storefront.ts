import { SIMULATED } from "@/services/simulated";
import { localStorefront } from "./local_storefront";
import { phoneStorefront } from "./phone_storefront";

export const storefront = SIMULATED ? localStorefront : phoneStorefront;
