import { currentAccount } from "@/state/current_account";
import { createBilling } from "./create_billing";
import { localStorefront } from "./local_storefront";

export const billing = createBilling(localStorefront, currentAccount);
