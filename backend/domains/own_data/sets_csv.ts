import { ALL } from "@fitness/core/contract/selector";
import { setsTable } from "@fitness/core/training/sets_table";
import { stringify } from "csv-stringify";
import type { Readable } from "node:stream";
import type { Context } from "../context";
import { readMember } from "../member/read";

export async function exportSets({ db }: Context, userId: string): Promise<Readable> {
    const { head, rows } = await readMember(db, userId, { logs: ALL, exerciseLogs: ALL }, { head: true });
    return stringify(setsTable(rows.logs ?? [], rows.exerciseLogs ?? [], head.user.unitSystem), {
        // Without the mark, Excel does not read the file as UTF-8.
        bom: true,
        escape_formulas: true,
        // A spreadsheet that splits at semicolons would otherwise start a new cell inside her note.
        quoted_string: true,
        record_delimiter: "windows",
    });
}
