import type { FastifyInstance } from "fastify";
import { adminRoutes } from "./admin";
import { authRoutes } from "./auth";
import { billingRoutes } from "./billing";
import { contentRoutes } from "./content";
import { healthRoutes } from "./health";
import { leaderboardRoutes } from "./leaderboard";
import { memberRoutes } from "./member";
import { legalRoutes } from "./legal";
import { mediaRoutes } from "./media";
import { passkeyRoutes } from "./passkeys";
import { ownDataRoutes } from "./own_data";
import { recordRoutes } from "./record";

export async function registerRoutes(app: FastifyInstance): Promise<void> {
    adminRoutes(app);
    authRoutes(app);
    passkeyRoutes(app);
    billingRoutes(app);
    contentRoutes(app);
    healthRoutes(app);
    leaderboardRoutes(app);
    memberRoutes(app);
    ownDataRoutes(app);
    recordRoutes(app);
    await legalRoutes(app);
    await mediaRoutes(app);
}
