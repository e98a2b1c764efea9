import type { Access, Endpoint } from "@fitness/core/contract/endpoint";
import fastify, { type FastifyInstance } from "fastify";
import type { Context } from "./context";
import { answerError, nothingHere } from "./middleware/errors";
import { registerGate } from "./middleware/gate";
import { registerInput } from "./middleware/input";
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

/** The API, not yet listening. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
    const app = fastify({
        logger: { level: context.settings.logLevel },
        bodyLimit: MAX_JSON_BYTES,
        frameworkErrors: answerError,
    });
    app.decorate("context", context);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw nothingHere();
    });
    registerInput(app);
    await registerSignIn(app);
    registerGate(app);
    await registerRoutes(app);
    return app;
}
