import fastify, { type FastifyInstance } from "fastify";
import { sign, type KeyObject } from "node:crypto";

export async function localServer(addRoutes: (app: FastifyInstance) => void) {
    const app = fastify({ routerOptions: { maxParamLength: 2_000 } });
    addRoutes(app);
    return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}

/** A JWS in compact form, with ES256 or RS256 as the key demands. */
export function signedToken(header: object, payload: object, key: KeyObject): string {
    const body = [header, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
        .join(".");
    return `${body}.${sign("sha256", Buffer.from(body), { key, dsaEncoding: "ieee-p1363" }).toString("base64url")}`;
}
