import type { FastifyInstance } from "fastify";
import { admit } from "../domains/admission";
import { bearerOf } from "./sign_in";

/** Guards every route before its body is read. One that names no level is for subscribers. */
export function registerGate(app: FastifyInstance): void {
    app.decorateRequest("userId", "");
    app.decorateRequest("contentVersion", 0);

    app.addHook("onRequest", (request, _reply, done) => {
        const access = request.routeOptions.config.access ?? "subscriber";
        if (access === "public" || request.is404) return done();
        request.userId = bearerOf(request);
        // These load her row anyway, and judge her there.
        if (access === "member" || access === "subscriberWhenMade") return done();
        admit(app.context, request.userId, access).then((memberAccess) => {
            request.contentVersion = memberAccess.contentVersion;
            done();
        }, done);
    });
}
