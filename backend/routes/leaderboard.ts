import type { FastifyInstance } from "fastify";
import { leaderboardOf } from "../domains/leaderboard";
import { route } from "./route";

export function leaderboardRoutes(app: FastifyInstance): void {
    route(app, "GET /leaderboard", ({ userId, input }) => leaderboardOf(app.context, userId, input.period));
}
