import type { FastifyInstance } from "fastify";
import { deepStrictEqual } from "node:assert";
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";
import { errorReply } from "@fitness/core/contract/fields";
import { STAND_IN_CODE } from "../../stand_in/codes";
import { buildStandIn, type StandInOptions } from "../../stand_in/stand_in";
import { openTestDatabase } from "./database";

/** Collects each JSON reply that the contract would refuse, or that holds a field it does not name. */
function watchReplies(app: FastifyInstance, faults: Error[]) {
    app.addHook("onSend", async (request, reply, payload) => {
        const schema = reply.statusCode >= 400 ? errorReply : request.routeOptions.config?.endpoint?.reply;
        if (!schema || request.method === "HEAD") return;
        try {
            const sent = JSON.parse(String(payload));
            deepStrictEqual(sent, schema.parse(sent));
        } catch (error) {
            faults.push(new Error(`${request.method} ${request.url} broke the contract: ${error}`));
        }
    });
}

/**
 * The stand-in on a fresh database, for one test file. Call it at the top of the file:
 *
 *     const server = testServer();
 *     const her = await server.signIn({ status: "active" });
 *     const { status, body } = await her.call("PATCH /me", { stepGoal: 9000 });
 */
export function testServer(options: StandInOptions = {}) {
    let app: FastifyInstance;
    const faults: Error[] = [];
    let caughtErrors: string[] | undefined;

    beforeAll(async () => {
        app = await buildStandIn({ ...options, db: await openTestDatabase() });
        watchReplies(app, faults);
        app.addHook("onRequest", async ({ log }) => {
            if (caughtErrors) log.error = (_, code) => caughtErrors.push(code);
        });
    });
    afterAll(() => app.close());

    /** `line` is a method and a filled-in path, such as "GET /calendar?from=2027-01-01&to=2027-01-31". */
    async function call(line: string, payload?: unknown, headers: Record<string, string> = {}) {
        const [method, url] = line.split(" ");
        const response = await app.inject({ method, url, payload, headers });
        if (faults.length > 0) throw faults.splice(0)[0];
        const isJson = response.headers["content-type"]?.includes("json") && method !== "HEAD";
        return {
            status: response.statusCode,
            headers: response.headers,
            body: isJson ? response.json() : response.rawPayload,
        };
    }

    /** Like `call`, but gives the body, and throws unless the call succeeded. */
    const succeeding =
        (send: typeof call) =>
        async (...args: Parameters<typeof call>) => {
            const { status, body } = await send(...args);
            if (status >= 300) throw new Error(`${args[0]} answered ${status}: ${JSON.stringify(body)}`);
            return body;
        };
    const ok = succeeding(call);

    /** The codes that requests log as errors during `act`. They are not printed. */
    async function errorsLoggedBy(act: () => Promise<unknown>) {
        const codes = (caughtErrors = []);
        await act().finally(() => (caughtErrors = undefined));
        return codes;
    }

    /** A new member, unless `email` names one. Without `status` her entitlement stays as it is. */
    async function signIn({
        email = `${randomUUID()}@example.com`,
        status = "",
        expiresAt = undefined,
    } = {}) {
        const tokens = await ok("POST /auth/otp/verify", { email, code: STAND_IN_CODE });
        const callAsHer: typeof call = (line, payload, headers) =>
            call(line, payload, { authorization: `Bearer ${tokens.token}`, ...headers });
        const okAsHer = succeeding(callAsHer);
        const setEntitlement = (status: string, expiresAt?: string) =>
            okAsHer("PUT /stand-in/entitlement", { status, expiresAt });
        if (status) await setEntitlement(status, expiresAt);
        return { ...tokens, email, call: callAsHer, ok: okAsHer, setEntitlement };
    }

    return {
        get app() {
            return app;
        },
        get context() {
            return app.context;
        },
        call,
        ok,
        signIn,
        errorsLoggedBy,
        setClock: (now: string | null) => ok("PUT /stand-in/clock", { now }),
    };
}
