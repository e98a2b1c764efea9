import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { extname } from "node:path";
import { nothingHere } from "../middleware/errors";
import { registerPages } from "../middleware/pages";

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** The web build at /app. Any path there that is not a file is a screen of the app. */
export function registerWebApp(app: FastifyInstance, folder: string): Promise<void> {
    return registerPages(app, async (scope) => {
        await scope.register(fastifyStatic, { root: folder, serve: false, cacheControl: false });
        scope.get("/", (_request, reply) => reply.redirect("/app"));
        for (const url of ["/app", "/app/*"]) {
            scope.get<{ Params: { "*"?: string } }>(url, (request, reply) => {
                const path = request.params["*"] ?? "";
                if (path.includes("\0")) throw nothingHere();
                return reply
                    .header(
                        "cache-control",
                        HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache",
                    )
                    .sendFile(extname(path) ? path : "index.html");
            });
        }
    });
}
