import { z } from "zod";
import { withPlainDigits } from "../../typed_numbers";
import type { EndpointGroup } from "../endpoint";
import { email, id, nothing, text } from "../fields";

export const tokens = z.object({
    token: z.string(),
    refreshToken: z.string(),
    /** Seconds until `token` expires. */
    expiresIn: z.int(),
    userId: id,
});

export type Tokens = z.infer<typeof tokens>;

const refreshBody = z.object({ refreshToken: text(500) });

export const authEndpoints = {
    "GET /health": { summary: "200 once the server is ready", access: "public", reply: nothing },
    "POST /auth/otp/request": {
        summary: "Mail a one-time code",
        access: "public",
        body: z.object({ email }),
        reply: nothing,
    },
    "POST /auth/otp/verify": {
        summary: "Sign in with a code; the first time creates the account",
        access: "public",
        body: z.object({
            email,
            code: text(64).overwrite((code) => withPlainDigits(code).replace(/[\s-]/g, "")),
        }),
        reply: tokens,
    },
    "POST /auth/refresh": {
        summary: "Swap a refresh token for a new pair; safe to repeat after a lost reply",
        access: "public",
        body: refreshBody,
        reply: tokens,
    },
    "POST /auth/sign-out": {
        summary: "End the sign-in that a refresh token belongs to",
        access: "public",
        body: refreshBody,
        reply: nothing,
    },
    "POST /auth/was-deleted": {
        summary: "Whether an account was deleted, so that a signed-out phone can erase what it holds of it",
        access: "public",
        body: z.object({ userId: id }),
        reply: z.object({ deleted: z.boolean() }),
    },
} satisfies EndpointGroup;
