import type { FastifyInstance } from "fastify";
import { authRoutes } from "./auth";
import { contentRoutes } from "./content";
import { healthRoutes } from "./health";

export async function registerRoutes(app: FastifyInstance): Promise<void> {
    authRoutes(app);
    contentRoutes(app);
    healthRoutes(app);
}
