import type { FastifyInstance } from "fastify";
import { htmlOf } from "../legal/html";
import { LEGAL_PAGES } from "../legal/pages";
import { registerPages } from "../middleware/pages";

export function legalRoutes(app: FastifyInstance): Promise<void> {
    return registerPages(app, (scope) => {
        for (const [name, page] of Object.entries(LEGAL_PAGES)) {
            const html = htmlOf(page(app.context.settings.operator));
            scope.get(`/legal/${name}`, (_request, reply) =>
                reply.type("text/html; charset=utf-8").send(html),
            );
        }
    });
}
