import { chanceOf } from "./chance";
import { editorOf } from "./editor";

// Both the American and the European clock changes fall within it.
export const [FIRST_DAY, START, END] = ["2027-02-20", "2027-02-23T12:00:00.000Z", "2027-05-10T12:00:00.000Z"];

const UUID = /[\da-f]{8}-[\da-f-]{27}/;

/** A write as the server got it, with the code of its refusal if it had one. */
function arrivalOf({ method, url, payload, headers }, reply, now) {
    return {
        key: headers["Idempotency-Key"],
        route: `${method.toUpperCase()} ${url.replace(UUID, ":id")}`,
        input: { id: url.match(UUID)?.[0], ...JSON.parse(payload ?? "{}") },
        madeAt: [headers["X-Made-At"], now].sort()[0],
        arrivedAt: now,
        zone: headers["X-Time-Zone"],
        code: reply.statusCode === 200 ? undefined : reply.json().error.code,
    };
}

/** One member, an editor, and `facts`: what she really did, noted as she does it. */
export async function newWorld(server, seed: number) {
    await server.setClock(`${FIRST_DAY}T12:00:00Z`);
    const her = await server.signIn({ status: "active" });
    await her.ok("PATCH /me", { nickname: `seed ${seed}`, timezone: "Europe/London" });
    await server.setClock(START);
    const world = {
        her,
        userId: her.userId,
        editor: await editorOf(server),
        chance: chanceOf(seed),
        now: START,
        /** Every time at which she used a phone. */
        visits: new Set(),
        faulty: true,
        serverFaults: [],
        recipeIds: [...(await server.context.content.current()).recipes.keys()],
        /** Each write that the rules judged, in order. A repeat of one that they accepted is left out. */
        arrivals: [],
        facts: {
            firstDay: FIRST_DAY,
            logs: new Map(),
            deletedLogs: new Set(),
            /** By the id of each schedule: the workouts that her phone showed for it. */
            shown: new Map(),
            /** The ids of the schedules that she discarded. */
            discarded: new Set(),
            /** The date of each outside workout, by its id. */
            outsideDates: new Map(),
            weekStartsOn: 1,
            readings: [],
            stepGoals: [{ date: FIRST_DAY, value: 8000 }],
            weekGoals: [{ date: FIRST_DAY, value: 3 }],
            weights: new Map(),
            favourites: new Set(),
            swaps: new Map(),
        },
        signIn: () => server.ok("POST /auth/otp/verify", { email: her.email, code: "123456" }),
        async deliver(request) {
            const reply = await server.app.inject(request);
            const key = request.headers["Idempotency-Key"];
            const isRepeat = world.arrivals.some((write) => write.key === key && !write.code);
            if (key && !isRepeat && ![401, 402].includes(reply.statusCode))
                world.arrivals.push(arrivalOf(request, reply, world.now));
            // This change is not queued, so it happened if the server took it, whatever the phone heard.
            if (request.payload?.includes("weekStartsOn") && reply.statusCode === 200)
                world.facts.weekStartsOn = JSON.parse(request.payload).weekStartsOn;
            return reply;
        },
    };
    return world;
}
