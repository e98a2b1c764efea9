import type { FastifyInstance } from "fastify";
import { deleteMember } from "../domains/own_data/deletion";
import { exportMember } from "../domains/own_data/export";
import { route } from "./route";

export function ownDataRoutes(app: FastifyInstance): void {
    route(app, "GET /me/export", async ({ userId, reply }) => {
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
