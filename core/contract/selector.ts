/** One of a list of values, or within a range with both ends included. */
export type Condition = readonly string[] | { from?: string; to?: string };

/** Rows that meet every condition; with `highest`, only the one that has most of that field. */
export interface Selector<Field extends string = string> {
    where?: Partial<Record<Field, Condition>>;
    highest?: Field;
}
