import swagger, { type SwaggerTransform } from "@fastify/swagger";
import swaggerUi from "@fastify/swagger-ui";
import type { Access } from "@fitness/core/contract/endpoint";
import { writeEndpoints, writeHeaders } from "@fitness/core/contract/endpoints/writes";
import { errorReply } from "@fitness/core/contract/fields";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";
import { registerPages } from "./pages";

const WHO: Record<Access, string> = {
    public: "Needs no sign-in, unless the summary says so.",
    member: "For any member, lapsed or not.",
    subscriber: "For a member who has access now.",
    subscriberWhenMade: "For a member who has access now, or had it at X-Made-At.",
    editor: "For editors.",
};

const upload = {
    consumes: ["multipart/form-data"],
    body: z.object({ file: z.file() }),
    headers: writeHeaders,
};

const fromContract: SwaggerTransform = (document) => {
    const { url, route } = document;
    const { endpoint, access = "subscriber" } = route.config ?? {};
    if (!endpoint) return { url, schema: { hide: true } };
    const name = `${route.method} ${url}`;
    const schema = {
        ...document.schema,
        ...(name in writeEndpoints && { headers: writeHeaders }),
        ...(name === "POST /media" && upload),
        summary: endpoint.summary,
        description: WHO[access],
        tags: url.split("/").slice(1, 2),
        security: access === "public" ? [] : [{ bearer: [] }],
        response: { 200: endpoint.reply ?? z.file(), default: errorReply },
    };
    return jsonSchemaTransform({ ...document, schema });
};

/** The contract as a page at /docs, and as JSON at /docs/json. It lists the routes added after it. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
    await app.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: { title: "Women's Fitness API", version: "1" },
            components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
        },
        transform: fromContract,
    });
    await registerPages(app, (scope) => scope.register(swaggerUi, { routePrefix: "/docs" }));
}
