import type { FastifyInstance } from "fastify";
import { exerciseHistory, logDetail, logsPage } from "../domains/member/record";
import { programRecord } from "../domains/member/program_record";
import { yearOf } from "../domains/member/year";
import { route } from "./route";

export function recordRoutes(app: FastifyInstance): void {
    const { db } = app.context;
    route(app, "GET /logs", ({ userId, input }) => logsPage(db, userId, input));
    route(app, "GET /logs/:id", ({ userId, input }) => logDetail(db, userId, input.id));
    route(app, "GET /exercises/:id/history", ({ userId, input }) => exerciseHistory(db, userId, input));
    route(app, "GET /schedules/:id/record", ({ userId, input }) => programRecord(db, userId, input.id));
    route(app, "GET /years/:year", ({ userId, input }) => yearOf(app.context, userId, input.year));
}
