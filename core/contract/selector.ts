/** One of a list of values, or within a range with both ends included. */
export type Condition = readonly string[] | { from?: string; to?: string };

/** Keeps only the first `count` rows in an order, or that many for each value of the field `per`. */
export interface FirstRows<Field extends string = string> {
    count: number;
    by: Partial<Record<Field, "asc" | "desc">>;
    per?: Field;
}

/** Rows that meet every condition. */
export interface Selector<Field extends string = string> {
    where?: Partial<Record<Field, Condition>>;
    first?: FirstRows<Field>;
}

/** Every row of a table. */
export const ALL = [{}] as const;
