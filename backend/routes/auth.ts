import type { FastifyInstance } from "fastify";
import { accountFor } from "../domains/accounts";
import { wasDeleted } from "../domains/own_data/deleted_accounts";
import { endSignIn, renewSignIn } from "../domains/sign_in/refresh_tokens";
import { issueTokens, tokensOf } from "../middleware/sign_in";
import { route } from "./route";

export function authRoutes(app: FastifyInstance): void {
    const { context } = app;

    route(app, "POST /auth/otp/request", async ({ input }) => {
        await context.codes.send(context, input.email);
        return {};
    });

    route(app, "POST /auth/otp/verify", async ({ input }) => {
        await context.codes.redeem(context, input.email, input.code);
        return issueTokens(app, await accountFor(context.db, input.email, context.now()));
    });

    route(app, "POST /auth/refresh", async ({ input }) =>
        tokensOf(app, await renewSignIn(context, input.refreshToken)),
    );

    route(app, "POST /auth/was-deleted", async ({ input }) => ({
        deleted: await wasDeleted(context.db, input.userId),
    }));

    route(app, "POST /auth/sign-out", async ({ input }) => {
        await endSignIn(context, input.refreshToken);
        return {};
    });
}
