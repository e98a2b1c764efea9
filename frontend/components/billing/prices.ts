import { i18n } from "@/locales/i18n";
import type { Plan } from "@/services/billing/types";

/** The amount that she is billed, such as "$59.99 a year". */
export const priceOf = ({ id, displayPrice }: Pick<Plan, "id" | "displayPrice">) =>
    i18n.t(`billing:price.${id}`, { price: displayPrice });

/** What a longer plan comes to each month. */
export function monthlyShare({ price, months, currency }: Plan): string {
    const money = new Intl.NumberFormat(i18n.language, { style: "currency", currency });
    return i18n.t("billing:price.monthly", { price: money.format(price / months) });
}
