import type { Access, Endpoint } from "@fitness/core/contract/endpoint";
import fastify, { LogController, type FastifyInstance } from "fastify";
import type { Context } from "./domains/context";
import { registerMinimumAppVersion } from "./middleware/app_version";
import { answerError, nothingHere } from "./middleware/errors";
import { registerGate } from "./middleware/gate";
import { registerInput } from "./middleware/input";
import { LOG_SERIALIZERS, registerRequestLog } from "./middleware/logs";
import { registerOpenApi } from "./middleware/openapi";
import { registerRateLimits } from "./middleware/rate_limit";
import { registerSignIn } from "./middleware/sign_in";
import { registerRoutes } from "./routes";

declare module "fastify" {
    interface FastifyInstance {
        context: Context;
    }
    interface FastifyContextConfig {
        access?: Access;
        endpoint?: Endpoint;
    }
    interface FastifyRequest {
        /** Empty on a public route. */
        userId: string;
        /** Set on routes for subscribers and editors. */
        contentVersion: number;
    }
}

export const MAX_JSON_BYTES = 1024 * 1024;
const REQUEST_TIMEOUT_MS = 5 * 60_000;

/** A connection that was busy when the stop began would otherwise be kept alive for another minute. */
function closeConnectionsOnceIdle(app: FastifyInstance): void {
    const closing = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once("close", () => clearInterval(closing));
}

/** The API, not yet listening. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
    const { logLevel, minimumAppVersion, rateLimits, trustedProxies } = context.settings;
    const app = fastify({
        logger: { level: logLevel, serializers: LOG_SERIALIZERS },
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy: trustedProxies,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        bodyLimit: MAX_JSON_BYTES,
        frameworkErrors: answerError,
    });
    app.decorate("context", context);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw nothingHere();
    });
    app.addHook("preClose", async () => closeConnectionsOnceIdle(app));
    if (logLevel === "info") registerRequestLog(app);
    if (rateLimits) await registerRateLimits(app, rateLimits);
    if (minimumAppVersion) registerMinimumAppVersion(app, minimumAppVersion);
    registerInput(app);
    await registerSignIn(app);
    registerGate(app);
    await registerOpenApi(app);
    await registerRoutes(app);
    return app;
}
