import type { FastifyInstance } from "fastify";
import {
    addPasskey,
    creationOptions,
    ownerOfAssertion,
    passkeysOf,
    removePasskey,
    signInOptions,
} from "../domains/passkeys/passkeys";
import { associationFiles } from "../domains/passkeys/relying_party";
import { issueTokens } from "../middleware/sign_in";
import { route } from "./route";

export function passkeyRoutes(app: FastifyInstance): void {
    const { context } = app;
    const party = context.settings.passkeys;

    route(app, "GET /auth/passkeys/domain", () => ({ domain: party?.domain ?? null }));
    route(app, "POST /auth/passkeys/sign-in/options", () => signInOptions(context));
    route(app, "POST /auth/passkeys/sign-in", async ({ input }) =>
        issueTokens(app, await ownerOfAssertion(context, input.credential)),
    );
    route(app, "POST /auth/passkeys/options", ({ userId }) => creationOptions(context, userId));
    route(app, "POST /auth/passkeys", ({ userId, input }) => addPasskey(context, userId, input));
    route(app, "GET /auth/passkeys", async ({ userId }) => ({ items: await passkeysOf(context, userId) }));
    route(app, "DELETE /auth/passkeys/:id", async ({ userId, input }) => {
        await removePasskey(context, userId, input.id);
        return {};
    });

    for (const [name, file] of Object.entries(party ? associationFiles(party) : {})) {
        app.get(`/.well-known/${name}`, { config: { access: "public" } }, () => file);
    }
}
