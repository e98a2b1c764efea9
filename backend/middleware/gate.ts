import type { FastifyInstance } from "fastify";
import { finished } from "node:stream";
import { admit } from "../domains/admission";
import { MAX_CALLS_AT_ONCE } from "../domains/turns";
import { placesPerMember } from "../services/places";
import { bearerOf } from "./sign_in";

/** Guards every route before its body is read. One that names no level is for subscribers. */
export function registerGate(app: FastifyInstance): void {
    app.decorateRequest("userId", "");
    app.decorateRequest("contentVersion", 0);

    const takePlace = placesPerMember(MAX_CALLS_AT_ONCE, "requests");

    app.addHook("onRequest", (request, reply, done) => {
        const access = request.routeOptions.config.access ?? "subscriber";
        if (access === "public" || request.is404) return done();
        request.userId = bearerOf(request);
        finished(reply.raw, takePlace(request.userId));
        // These load her row anyway, and judge her there.
        if (access === "member" || access === "subscriberWhenMade") return done();
        admit(app.context, request.userId, access).then((memberAccess) => {
            request.contentVersion = memberAccess.contentVersion;
            done();
        }, done);
    });
}
