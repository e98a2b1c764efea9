import type { FastifyInstance, FastifyRequest } from "fastify";
import { describeError } from "../services/describe_error";

/** A request is logged by its route's pattern: never its address, query, headers or body. */
export const LOG_SERIALIZERS = {
    err: describeError,
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
};

export function registerRequestLog(app: FastifyInstance): void {
    app.addHook("onResponse", (request, reply, done) => {
        request.log.info(
            { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) },
            "request",
        );
        done();
    });
}
