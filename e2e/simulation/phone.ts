import { createTransport } from "@/api/transport";
import { createSession } from "@/auth/session";
import { openAccount } from "@/state/account";
import { memoryStore } from "@/tests/memory_store";

/** The app's real session, queue and sync, on a phone whose network and storage misbehave while `world.faulty`. */
export function simulatedPhone(name: string, world) {
    const { chance } = world;
    const fault = (probability) => world.faulty && chance.happens(probability);
    const disk = new Map();
    const delayedCopies = [];
    let [keychain, expiredToken, running] = [null, undefined, undefined];

    function launch() {
        const app = { killed: false, loading: true };
        function live() {
            if (!app.loading && fault(0.01)) app.killed = true;
            if (app.killed) throw new Error("killed");
        }

        async function adapter({ method, url, data, headers }) {
            live();
            if (phone.offline || fault(0.06)) throw new Error("request lost");
            const request = { method, url, payload: data, headers: { ...headers.toJSON() } };
            if (headers.Authorization === `Bearer ${expiredToken}`)
                request.headers.Authorization = "Bearer expired";
            if (url === "/auth/refresh") expiredToken = undefined;
            const reply = await world.deliver(request);
            if (fault(0.05)) delayedCopies.push(request);
            if (delayedCopies.length > 0 && fault(0.2)) await world.deliver(delayedCopies.shift());
            live();
            if (fault(0.06)) throw new Error("reply lost");
            return { status: reply.statusCode, data: reply.body, headers: {} };
        }

        const session = createSession(createTransport({ adapter }), {
            read: async () => keychain,
            async write(credentials) {
                live();
                keychain = credentials;
            },
        });
        const account = openAccount(world.userId, session.callsFor(world.userId), {
            keyValueStore: memoryStore(disk, (operation, key) => {
                live();
                if (operation === "set" && key.includes(":cache:") && fault(phone.cacheFails ? 1 : 0.05))
                    throw new Error("full");
            }),
            now: () => new Date(Date.parse(world.now) + phone.clockAheadMs).toISOString(),
            uptimeMs: () => Date.parse(world.now),
            newId: chance.uuid,
            timezone: () => phone.zone,
            onSyncFailure: (error) => error.status >= 500 && world.serverFaults.push(error),
        });
        return Object.assign(app, { session, account });
    }

    const phone = {
        name,
        zone: "Europe/London",
        offline: false,
        clockAheadMs: 0,
        clockIsChecked: false,
        cacheFails: false,
        plansToUndo: [],
        expireToken: () => (expiredToken = keychain?.token),
        damageCache: () =>
            disk.set(
                `${world.userId}:cache:${chance.pick(["snapshot", "catalogue", "own_catalogue"])}`,
                '{"version":1,"va',
            ),
        kill: () => running && (running.killed = true),

        /** The running app's account, after a new launch if it was killed and a sign-in if that ran out. */
        async open() {
            if (!running || running.killed || !running.session.store.getState().userId) {
                running?.account.close();
                running = launch();
                await Promise.all([running.session.restore(), running.account.loaded]);
                if (!keychain) await running.session.begin(await world.signIn());
                running.loading = false;
            }
            return running.account;
        },

        /** Runs part of the app. False when a kill cut it short. */
        async survives(work: () => Promise<unknown>) {
            try {
                await work();
                return true;
            } catch (error) {
                if (error.message === "killed") return false;
                throw error;
            }
        },
    };
    return phone;
}
