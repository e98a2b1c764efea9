import jwt from "@fastify/jwt";
import type { Tokens } from "@fitness/core/contract/endpoints/auth";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { signedOut } from "../domains/access";
import { startSignIn, type SignIn } from "../domains/sign_in/refresh_tokens";
import { signature } from "../domains/signatures";

const TOKEN_SECONDS = 15 * 60;

export async function registerSignIn(app: FastifyInstance): Promise<void> {
    await app.register(jwt, {
        secret: signature(app.context.settings, "token"),
        sign: { algorithm: "HS256", expiresIn: TOKEN_SECONDS },
        verify: { algorithms: ["HS256"] },
    });
}

export function tokensOf(app: FastifyInstance, signIn: SignIn): Tokens {
    return { ...signIn, token: app.jwt.sign({ sub: signIn.userId }), expiresIn: TOKEN_SECONDS };
}

/** Signs in a member who has proved who she is. */
export async function issueTokens(app: FastifyInstance, userId: string): Promise<Tokens> {
    return tokensOf(app, await startSignIn(app.context, userId));
}

/** The member whose token the request bears, if it is valid. Her account may have been deleted since. */
export function findBearer(request: FastifyRequest): string | undefined {
    const [scheme, token = ""] = request.headers.authorization?.split(" ") ?? [];
    if (scheme?.toLowerCase() !== "bearer") return undefined;
    try {
        return request.server.jwt.verify<{ sub: string }>(token).sub;
    } catch {
        return undefined;
    }
}

export function bearerOf(request: FastifyRequest): string {
    const userId = findBearer(request);
    if (!userId) throw signedOut();
    return userId;
}
