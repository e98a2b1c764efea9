import type { PlainDate, Weekday } from "@fitness/core/time/dates";
import { fromStored, type Unit } from "@fitness/core/units";
import moment from "moment";
import { i18n } from "@/locales/i18n";
import type common from "@/locales/en/common.json";

export type DateStyle = keyof typeof common.dateFormat;

/** A plain date reads the same in every zone. */
export function formatDate(date: PlainDate, style: DateStyle): string {
    return moment.utc(Date.parse(date)).format(i18n.t(`dateFormat.${style}`));
}

export function weekdayName(weekday: Weekday, length: "short" | "long" = "long"): string {
    return (length === "short" ? moment.weekdaysShort : moment.weekdays)(weekday % 7);
}

const numbers = new Intl.NumberFormat(i18n.language, { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
    return numbers.format(value);
}

/** A stored weight, length or distance in her unit, such as "143 lb". A line never breaks between the two. */
export function formatQuantity(stored: number, unit: Unit, decimals = 2): string {
    return `${formatNumber(fromStored(stored, unit, decimals))}\u00a0${unit.symbol}`;
}
