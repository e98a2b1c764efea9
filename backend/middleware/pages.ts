import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const DIRECTIVES = {
    "img-src": ["'self'", "data:", "blob:", "https:"],
    "media-src": ["'self'", "blob:", "https:"],
    "connect-src": ["'self'", "data:", "blob:"],
    "worker-src": ["'self'", "blob:"],
    // It would send the stand-in's own scripts to https.
    "upgrade-insecure-requests": null,
};

/** For what a browser opens: the routes that `add` makes are open to anyone, and carry helmet's headers. */
export async function registerPages(
    app: FastifyInstance,
    add: (scope: FastifyInstance) => unknown,
): Promise<void> {
    await app.register(async (scope) => {
        scope.addHook("onRoute", (options) => {
            options.config = { ...options.config, access: "public" };
        });
        await scope.register(helmet, {
            contentSecurityPolicy: { directives: DIRECTIVES },
            // Whatever ends TLS decides this.
            strictTransportSecurity: false,
        });
        await add(scope);
    });
}
