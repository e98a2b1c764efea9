import type { Queries } from "../../database/database";

const READ = { name: "content_version", text: "select version from content_version" };
const BUMP = {
    name: "bump_content_version",
    text: `insert into content_version (version) values (nextval('content_versions'))
           on conflict (id) do update set version = nextval('content_versions'), modified_at = now()`,
};

export async function readContentVersion(db: Queries): Promise<number> {
    const [row] = await db.run<{ version: number }>(READ);
    return row?.version ?? 0;
}

/** Call first in any transaction that edits content. It also makes such transactions take turns. */
export async function bumpContentVersion(tx: Queries): Promise<void> {
    await tx.run(BUMP);
}
