import type { FirstRows, Selector } from "@fitness/core/contract/selector";
import { isList, type Slice } from "@fitness/core/sync/slice";
import type { TableName } from "@fitness/core/sync/tables";
import { and, asc, desc, eq, gt, gte, lte, sql, type SQL } from "drizzle-orm";
import { asked } from "../../database/batched";
import { columnOf } from "../../database/columns";
import type { Queries } from "../../database/database";
import { isAnyOf, jsonFields, jsonList, type SqlTypes } from "../../database/json";
import { MODELS, rowColumns, type MemberModel } from "./table_models";

const DIRECTIONS = { asc, desc };
const OPERATORS = { is: eq, anyOf: isAnyOf, from: gte, to: lte };

type Comparison = { field: string; operator: keyof typeof OPERATORS; valueName: string };
type SelectorForm = { comparisons: Comparison[]; first?: FirstRows };

/** A slice with a name in place of each value. Slices of one form share a prepared query. */
export type SliceForm = { table: TableName; selectors: SelectorForm[] }[];

/** Parts a slice into its form and its values. The form names each value by its place in the list. */
export function splitSlice(slice: Slice): { form: SliceForm; values: unknown[] } {
    const values: unknown[] = [];

    function formOf({ where = {}, first }: Selector): SelectorForm {
        const comparisons: Comparison[] = [];
        for (const [field, condition = {}] of Object.entries(where)) {
            // PostgreSQL takes first rows straight from an index after an equality, and never after a list.
            const listed = (list: readonly string[]) =>
                first && list.length === 1 ? { is: list[0] } : { anyOf: list };
            const operands = isList(condition) ? listed(condition) : condition;
            for (const [operator, value] of Object.entries(operands) as [Comparison["operator"], unknown][]) {
                if (value === undefined) continue;
                comparisons.push({ field, operator, valueName: String(values.length) });
                values.push(value);
            }
        }
        return { comparisons, first };
    }

    const form = (Object.entries(slice) as [TableName, readonly Selector[] | undefined][])
        .map(([table, selectors = []]) => ({
            table,
            selectors: selectors.map(formOf),
        }))
        .filter(({ selectors }) => selectors.length > 0);
    return { form, values };
}

/** The types of the values that the form names, for `askedTable`. */
export function sliceValueTypes(form: SliceForm): SqlTypes {
    const types: SqlTypes = {};
    for (const { table, selectors } of form) {
        for (const { field, operator, valueName } of selectors.flatMap(({ comparisons }) => comparisons))
            types[valueName] =
                columnOf(MODELS[table], field).getSQLType() + (operator === "anyOf" ? "[]" : "");
    }
    return types;
}

/** A list for each table of the slice, to select. `scope` narrows every table, first of all to one member. */
export function sliceLists(db: Queries, form: SliceForm, scope: (model: MemberModel) => SQL | undefined) {
    function selectRows(table: TableName, { comparisons, first }: SelectorForm) {
        const model: MemberModel = MODELS[table];
        const [sortedBy] = Object.keys(first?.by ?? {});
        const conditions = comparisons.map(({ field, operator, valueName }) => {
            const condition = OPERATORS[operator](columnOf(model, field), asked(valueName));
            // "is true" rules out the index of this range, through which PostgreSQL would read all of it and sort.
            const isOtherRange = first && field !== sortedBy && (operator === "from" || operator === "to");
            return isOtherRange ? sql`(${condition}) is true` : condition;
        });
        const rowsWhere = (more?: SQL) =>
            db
                .select(jsonFields(rowColumns(table)))
                .from(model)
                .where(and(scope(model), ...conditions, more));
        if (!first) return rowsWhere();

        const order = Object.entries(first.by).map(([field, direction = "asc"]) =>
            DIRECTIONS[direction](columnOf(model, field)),
        );
        const firstWhere = (more?: SQL) =>
            rowsWhere(more)
                .orderBy(...order)
                .limit(first.count);
        if (!first.per) return firstWhere();

        const per = columnOf(model, first.per);
        const group = sql`groups.value`;
        const nextGroup = (after?: SQL) =>
            db
                .select({ per })
                .from(model)
                .where(and(scope(model), after))
                .orderBy(per)
                .limit(1);
        // It steps from one value to the next in an index, where "distinct" would read all her rows.
        const groups = sql`${nextGroup()} union all select next.* from groups, lateral ${nextGroup(gt(per, group))} next`;
        return sql`(with recursive groups (value) as (${groups})
            select firsts.* from groups, lateral ${firstWhere(eq(per, group))} firsts)`;
    }

    return Object.fromEntries(
        form.map(({ table, selectors }) => [
            table,
            jsonList(...selectors.map((selector) => selectRows(table, selector))),
        ]),
    );
}
