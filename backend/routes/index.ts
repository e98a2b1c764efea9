import type { FastifyInstance } from "fastify";
import { authRoutes } from "./auth";
import { contentRoutes } from "./content";
import { healthRoutes } from "./health";
import { leaderboardRoutes } from "./leaderboard";
import { memberRoutes } from "./member";
import { legalRoutes } from "./legal";
import { mediaRoutes } from "./media";

export async function registerRoutes(app: FastifyInstance): Promise<void> {
    authRoutes(app);
    contentRoutes(app);
    healthRoutes(app);
    leaderboardRoutes(app);
    memberRoutes(app);
    await legalRoutes(app);
    await mediaRoutes(app);
}
