import type { FastifyInstance } from "fastify";
import { route } from "./route";

export function healthRoutes(app: FastifyInstance): void {
    route(app, "GET /health", async () => {
        await app.context.content.current();
        return {};
    });
}
