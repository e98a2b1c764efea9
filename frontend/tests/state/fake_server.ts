import { newMember } from "@fitness/core/profile/new_member";
import { EMPTY_TABLES, TABLE_NAMES } from "@fitness/core/sync/tables";
import { applyWrite, contextOf } from "@fitness/core/apply_write";
import { randomUUID } from "node:crypto";
import { openAccount } from "@/state/account";
import { contentOf } from "@/state/view";
import { memoryStore } from "../memory_store";

export const NOW = "2027-03-01T08:00:00.000Z";

const ONE_WORKOUT = {
    version: 1,
    programs: [],
    exercises: [],
    workouts: [
        { id: "workout", programId: "program", title: "Legs", items: [], pointsValue: 10, published: true },
    ],
};

export const newLog = () => ({
    id: randomUUID(),
    workoutId: "workout",
    startedAt: NOW,
    endedAt: NOW,
    completedItems: 10,
    totalItems: 10,
});

/** The least of a server that the queue needs. `before` and `after` run round each call, and can throw. */
export function fakeServer(catalogue = ONE_WORKOUT) {
    const head = newMember("her", "her@example.com", NOW);
    const server = {
        data: { ...head, entitlement: { ...head.entitlement, status: "active" }, tables: EMPTY_TABLES },
        now: NOW,
        applied: [],
        overtaken: [],
        calls: [],
        before: async (_route, _input, _headers) => {},
        after: async (_route) => {},
        async call(route, input, options) {
            server.calls.push(route);
            await server.before(route, input, options?.headers);
            const reply = answer(route, input, options?.headers);
            await server.after(route);
            return reply;
        },
    };

    function answer(route, input, headers) {
        if (route === "GET /catalogue") return catalogue;
        if (route === "POST /sync") {
            const { tables, ...head } = server.data;
            return {
                now: server.now,
                revision: server.applied.length,
                full: input.revision !== server.applied.length,
                horizon: "2027-01-01",
                head,
                rows: Object.fromEntries(TABLE_NAMES.map((name) => [name, Object.values(tables[name])])),
                removals: [],
                applied: input.writeIds.filter((id) => server.applied.includes(id)),
                overtaken: input.writeIds.filter((id) => server.overtaken.includes(id)),
                contentVersion: 1,
                mediaKey: "key",
            };
        }
        const write = {
            id: headers["Idempotency-Key"],
            route,
            input,
            madeAt: headers["X-Made-At"],
            timezone: "UTC",
        };
        if (server.applied.includes(write.id)) return {};
        const { data, overtaken } = applyWrite(
            server.data,
            write,
            contextOf(write, server.now, contentOf(catalogue, [])),
        );
        server.data = data;
        if (overtaken) server.overtaken.push(write.id);
        server.applied.push(write.id);
        return {};
    }
    return server;
}

export async function launch(server, keyValueStore = memoryStore(), onSyncFailure = () => {}, more = {}) {
    const phone = {
        keyValueStore,
        now: () => NOW,
        uptimeMs: () => 0,
        newId: randomUUID,
        timezone: () => "UTC",
        onSyncFailure,
    };
    const account = openAccount("her", server.call, { ...phone, ...more });
    await account.sync();
    return account;
}
