import type { FastifyInstance } from "fastify";
import { finished, type Readable } from "node:stream";
import type { Context } from "../domains/context";
import { deleteMember } from "../domains/own_data/deletion";
import { exportMember } from "../domains/own_data/export";
import { exportSets } from "../domains/own_data/sets_csv";
import { placesPerMember } from "../services/places";
import { route, type Call } from "./route";

/** Each holds all her rows in memory until it has been downloaded. */
const MAX_EXPORTS_AT_ONCE = 2;

export function ownDataRoutes(app: FastifyInstance): void {
    const takePlace = placesPerMember(MAX_EXPORTS_AT_ONCE, "exports");

    const download =
        (name: string, type: string, contents: (context: Context, userId: string) => Promise<Readable>) =>
        async ({ userId, reply }: Call<unknown>) => {
            finished(reply.raw, takePlace(userId));
            const stream = await contents(app.context, userId);
            return reply
                .type(`${type}; charset=utf-8`)
                .header("cache-control", "no-store")
                .header("content-disposition", `attachment; filename=${name}`)
                .send(stream);
        };

    route(app, "GET /me/export", download("womens-fitness-data.json", "application/json", exportMember));
    route(app, "GET /me/export/sets", download("womens-fitness-sets.csv", "text/csv", exportSets));

    route(app, "DELETE /me", async ({ userId }) => {
        await deleteMember(app.context, userId);
        return {};
    });
}
