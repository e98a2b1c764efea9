import { z } from "zod";
import type { Range } from "../limits";
import { WEEKDAYS, type PlainDate } from "../time/dates";
import { instantOf, type Instant } from "../time/instants";
import { zoneName } from "../time/zones";

const inKnownYears = (time: string) => time >= "1970" && time < "2999";
const YEARS_MESSAGE = "must be between the years 1970 and 2998";

export const id = z.guid("must be a UUID").toLowerCase();

export const plainDate = z.iso
    .date({ error: "must be a date such as 2027-01-31", abort: true })
    .refine(inKnownYears, YEARS_MESSAGE) as unknown as z.ZodType<PlainDate, PlainDate>;

const TIME_MESSAGE = "must be a time such as 2027-01-31T18:30:00Z";

export const instant = z
    .string(TIME_MESSAGE)
    // ISO 8601 lets the seconds be left out.
    .overwrite((time) => time.replace(/(T\d\d:\d\d)(?=[Z+-])/, "$1:00"))
    .check(z.iso.datetime({ offset: true, error: TIME_MESSAGE, abort: true }))
    .refine(inKnownYears, { error: YEARS_MESSAGE, abort: true })
    .overwrite((time) => (Number.isNaN(Date.parse(time)) ? time : instantOf(time))) as unknown as z.ZodType<
    Instant,
    Instant
>;

export const timeOfDay = z.iso.time({ precision: -1, error: "must be a time such as 07:30" });

export const timezone = z
    .string()
    .trim()
    .overwrite((name) => zoneName(name) ?? name)
    .refine(zoneName, "must be a time zone such as Europe/London");

export const weekdays = z
    .array(z.literal(WEEKDAYS, "must be 1 (Monday) to 7 (Sunday)"))
    .max(49)
    .overwrite((days) => [...new Set(days)].sort());

export const email = z
    .string()
    .trim()
    .toLowerCase()
    .max(254, "must be at most 254 characters")
    .check(z.email({ pattern: z.regexes.html5Email, error: "must be an address such as name@example.com" }));

// PostgreSQL cannot store NUL or half a surrogate pair, and other control characters are never meant.
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function text(max: number, min = 1) {
    return z
        .string()
        .trim()
        .min(min, min === 1 ? "must not be empty" : `must be at least ${min} characters`)
        .max(max, `must be at most ${max} characters`)
        .refine((value) => !UNPRINTABLE.test(value), "must not hold control characters");
}

function rangeMessage({ min, max }: Range, unit: string): string {
    return `must be between ${min} and ${max} ${unit}`.trim();
}

export function decimal(range: Range, unit = "") {
    const message = rangeMessage(range, unit);
    return z.number("must be a number").min(range.min, message).max(range.max, message);
}

export function whole(range: Range, unit = "") {
    return decimal(range, unit).int("must be a whole number");
}

/** A short list in which a repeat counts once. */
export function setOf<Item extends z.ZodType>(item: Item) {
    return z
        .array(item)
        .max(20)
        .overwrite((items) => [...new Set(items)]);
}

export function itemsOf<Item extends z.ZodType>(item: Item) {
    return z.object({ items: z.array(item) });
}

/** One of her rows, as a reply gives it. */
export function owned<Shape extends z.ZodRawShape>(row: z.ZodObject<Shape>) {
    return row.extend({ userId: id });
}

export const byId = z.object({ id });
export const nothing = z.object({});
export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
