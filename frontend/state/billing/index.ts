import { currentAccount } from "@/state/current_account";
import { createBilling } from "./create_billing";
import { storefront } from "@/services/billing/storefront";

export const billing = createBilling(storefront, currentAccount);
