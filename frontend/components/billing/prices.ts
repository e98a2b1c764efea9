import { i18n } from "@/locales/i18n";
import type { Plan } from "@/services/billing/types";

/** The amount that she is billed, such as "$59.99 a year". */
export const priceOf = ({ id, displayPrice }: Pick<Plan, "id" | "displayPrice">) =>
    i18n.t(`billing:price.${id}`, { price: displayPrice });
