import type { Edit, Kind } from "@fitness/core/contract/admin";
import { adminEndpoints } from "@fitness/core/contract/endpoints/admin";
import { writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { KINDS } from "@fitness/core/content/editing/library";
import type { FastifyInstance } from "fastify";
import { listItems, removeItem, saveItem, type EditRequest } from "../domains/admin/editing";
import { parseInput } from "../middleware/input";
import { serve, type Call } from "./route";

type Target = { id: string; version?: number };

function requestOf(kind: Kind, { input: { id, version }, userId, request }: Call<Target>): EditRequest {
    const idempotencyKey = parseInput(writeHeaders, request.headers)["idempotency-key"];
    return { userId, kind, id, version, idempotencyKey };
}

export function adminRoutes(app: FastifyInstance): void {
    const { context } = app;
    const on = <Given>(name: keyof typeof adminEndpoints, handler: (call: Call<Given>) => unknown) =>
        serve(app, name, adminEndpoints[name], handler);

    for (const kind of KINDS) {
        on(`GET /admin/${kind}`, async () => ({ items: await listItems(context.db, kind) }));

        on<Edit<Kind> & Target>(`PUT /admin/${kind}/:id`, (call) => {
            const { version, ...edit } = call.input;
            return saveItem(context, requestOf(kind, call), edit);
        });

        on<Target>(`DELETE /admin/${kind}/:id`, async (call) => {
            await removeItem(context, requestOf(kind, call));
            return {};
        });
    }
}
