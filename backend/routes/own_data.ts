import type { FastifyInstance } from "fastify";
import { finished } from "node:stream";
import { deleteMember } from "../domains/own_data/deletion";
import { exportMember } from "../domains/own_data/export";
import { placesPerMember } from "../services/places";
import { route } from "./route";

/** Each holds all her rows in memory until it has been downloaded. */
const MAX_EXPORTS_AT_ONCE = 2;

export function ownDataRoutes(app: FastifyInstance): void {
    const takePlace = placesPerMember(MAX_EXPORTS_AT_ONCE, "exports");

    route(app, "GET /me/export", async ({ userId, reply }) => {
        finished(reply.raw, takePlace(userId));
        const json = await exportMember(app.context, userId);
        return reply
            .type("application/json; charset=utf-8")
            .header("cache-control", "no-store")
            .header("content-disposition", "attachment; filename=womens-fitness-data.json")
            .send(json);
    });

    route(app, "DELETE /me", async ({ userId }) => {
        await deleteMember(app.context, userId);
        return {};
    });
}
