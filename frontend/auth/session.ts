import type { Tokens } from "@fitness/core/contract/endpoints/auth";
import { createStore } from "zustand/vanilla";
import { ApiError, isRefused, SignedOutError } from "@/api/errors";
import type { Call } from "@/api/transport";

const RENEW_AHEAD_MS = 30_000;

export interface Credentials extends Omit<Tokens, "expiresIn"> {
    /** By this phone's clock, so that a wrong clock does no harm. */
    expiresAtMs: number;
}

export interface Vault {
    read(): Promise<Credentials | null>;
    write(credentials: Credentials | null): Promise<void>;
}

function credentialsFrom({ expiresIn, ...tokens }: Tokens): Credentials {
    return { ...tokens, expiresAtMs: Date.now() + expiresIn * 1000 };
}

export type Session = ReturnType<typeof createSession>;

/** Who is signed in, and calls made in her name. Only a refused refresh signs her out unasked. */
export function createSession(transport: Call, vault: Vault) {
    const store = createStore(() => ({ restored: false, userId: null as string | null }));
    let credentials: Credentials | null = null;
    let renewal: Promise<void> | undefined;

    function adopt(next: Credentials | null): void {
        credentials = next;
        store.setState({ restored: true, userId: next?.userId ?? null });
    }

    async function begin(tokens: Tokens): Promise<void> {
        const next = credentialsFrom(tokens);
        await vault.write(next);
        adopt(next);
    }

    /** The old refresh token stays good until the new one is used, so the new one is used only once saved. */
    async function rotate(stale: Credentials, tokens: Tokens): Promise<void> {
        const next = credentialsFrom(tokens);
        const usable = await vault.write(next).then(
            () => next,
            () => ({ ...next, refreshToken: stale.refreshToken }),
        );
        // She may have signed out while it was being saved.
        if (credentials === stale) adopt(usable);
    }

    async function forget(): Promise<void> {
        adopt(null);
        // Tokens that stay behind are ones that the server has refused, or is about to be told to.
        await vault.write(null).catch(console.warn);
    }

    async function refresh(stale: Credentials): Promise<void> {
        // Another tab of the web build may have refreshed already.
        const saved = await vault.read().catch(() => null);
        if (credentials !== stale) return;
        if (saved?.userId === stale.userId && saved.expiresAtMs > stale.expiresAtMs) return adopt(saved);
        try {
            const tokens = await transport("POST /auth/refresh", { refreshToken: stale.refreshToken });
            if (credentials === stale) await rotate(stale, tokens);
        } catch (error) {
            if (!(error instanceof ApiError && (error.status === 401 || isRefused(error)))) throw error;
            if (credentials === stale) await forget();
        }
    }

    /** However many calls find a token stale, it is refreshed once. */
    function renew(stale: Credentials): Promise<void> {
        if (credentials !== stale) return Promise.resolve();
        return (renewal ??= refresh(stale).finally(() => (renewal = undefined)));
    }

    function credentialsOf(userId: string): Credentials {
        if (credentials?.userId !== userId) throw new SignedOutError();
        return credentials;
    }

    /** Runs a request with her token, and once more with a new one if it rejects with a 401. */
    async function authorised<Result>(
        userId: string,
        request: (headers: Record<string, string>) => Promise<Result>,
    ): Promise<Result> {
        const send = ({ token }: Credentials) => request({ Authorization: `Bearer ${token}` });
        if (credentialsOf(userId).expiresAtMs - RENEW_AHEAD_MS < Date.now())
            await renew(credentialsOf(userId));
        const used = credentialsOf(userId);
        try {
            return await send(used);
        } catch (error) {
            if (!(error instanceof ApiError && error.status === 401)) throw error;
            await renew(used);
            return send(credentialsOf(userId));
        }
    }

    /** Bound to one account, so that a call can never go out under another's token. */
    function callsFor(userId: string): Call {
        return (route, input, options) =>
            authorised(userId, (headers) =>
                transport(route, input, { ...options, headers: { ...options?.headers, ...headers } }),
            );
    }

    async function signOut(): Promise<void> {
        const refreshToken = credentials?.refreshToken;
        await forget();
        // The phone no longer has the token, so if this cannot be sent it just runs out.
        if (refreshToken) transport("POST /auth/sign-out", { refreshToken }).catch(() => undefined);
    }

    /** Rejects if the keychain cannot be read, as before a phone's first unlock, and can then be tried again. */
    async function restore(): Promise<void> {
        if (store.getState().restored) return;
        const saved = await vault.read();
        if (!store.getState().restored) adopt(saved);
    }

    /** For a launch. If the keychain still fails once she has the app open, she is asked to sign in. */
    async function restoreOrWelcome(untilOpen: () => Promise<void>): Promise<void> {
        await restore()
            .catch(() => untilOpen().then(restore))
            .catch(() => store.getState().restored || adopt(null));
    }

    return { store, restore, restoreOrWelcome, begin, signOut, authorised, callsFor };
}
