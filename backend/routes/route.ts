import type { Endpoint, Method } from "@fitness/core/contract/endpoint";
import { endpoints, type Input, type Reply, type Route } from "@fitness/core/contract/endpoints";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

export interface Call<Given> {
    /** Path parameters, query and body, validated and merged. */
    input: Given;
    /** Empty on a public route. */
    userId: string;
    request: FastifyRequest;
    reply: FastifyReply;
}

type Handler<Given, Result> = (call: Call<Given>) => Result | Promise<Result>;

const written = new WeakMap<object, Buffer>();

/** A frozen reply is one that many callers share and nothing changes, so it is written out only once. */
function jsonOf(reply: unknown): string | Buffer {
    if (!(reply instanceof Object && Object.isFrozen(reply))) return JSON.stringify(reply);
    const json = written.get(reply) ?? Buffer.from(JSON.stringify(reply));
    written.set(reply, json);
    return json;
}

/** Serves an endpoint of the contract, with its schemas and its access level. */
export function route<R extends Route>(
    app: FastifyInstance,
    name: R,
    handler: Handler<Input<R>, Reply<R>>,
): void {
    serve(app, name, endpoints[name], handler);
}

/** `route`, for an endpoint outside the contract's table. */
export function serve<Given>(
    app: FastifyInstance,
    name: `${Method} /${string}`,
    endpoint: Endpoint,
    handler: Handler<Given, unknown>,
): void {
    const [method, url] = name.split(" ") as [Method, string];
    const { access, params, query, body } = endpoint;
    app.route({
        method,
        url,
        config: { access, endpoint },
        schema: { ...(params && { params }), ...(query && { querystring: query }), ...(body && { body }) },
        async handler(request, reply) {
            const input = {
                ...(query && (request.query as object)),
                ...(body && (request.body as object)),
                ...(params && (request.params as object)),
            } as Given;
            void reply.header("x-content-type-options", "nosniff");
            const result = await handler({ input, userId: request.userId, request, reply });
            if (!endpoint.reply) return result;
            void reply.type("application/json; charset=utf-8").header("cache-control", "no-store");
            return jsonOf(result);
        },
    });
}
