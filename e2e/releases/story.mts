// What the recorded member does. It is meant to leave behind every kind of data that the app can store.
import { derivedId } from "@fitness/core/ids";
import { addDays } from "@fitness/core/time/dates";
import { randomUUID } from "node:crypto";
import { STAND_IN_CODE } from "../../backend/stand_in/codes";
import { callerOf, fullLog, liveHistory, TODAY } from "../../bench/support/history";
import { addPhoto } from "../support/photos";

const exercise = (slug: string) => derivedId("exercise", slug);
const YESTERDAY = addDays(TODAY, -1);
const TOMORROW = addDays(TODAY, 1);
const LEGS = derivedId("workout", "strong-start", 0);
const YOGA = derivedId("workout", "gentle-flow", 0);

export async function signIn(app, email: string) {
    const tokens = await callerOf(app)("POST /auth/otp/verify", { email, code: STAND_IN_CODE });
    return { tokens, call: callerOf(app, tokens.token) };
}

/** Her past, through the API. It reaches back beyond a phone's horizon, and leaves a session planned for today. */
export async function liveOnServer(app) {
    const { email } = await liveHistory(app, { days: 70, gaps: true });
    const { call } = await signIn(app, email);
    const create = (line: string, fields: object) => call(line, { id: randomUUID(), ...fields });

    await call("POST /entitlements/verify", { store: "local", receipt: "premium_yearly paid recorded" });
    const answers = { goal: "strength", experience: "beginner", minutes: 30, equipment: ["dumbbells"] };
    await call("PATCH /me", { ...answers, avoid: ["wrists"], weekStartsOn: 7, reminderTime: "07:30" });
    await call(`PUT /swaps/${exercise("goblet-squat")}`, { replacementId: exercise("sumo-squat") });

    const [collectionId, recipeId] = [randomUUID(), derivedId("recipe", "huevos-rancheros")];
    await call(`PUT /favourites/${recipeId}`, { saved: true });
    await call("POST /collections", { id: collectionId, title: "Weekends" });
    await call(`PUT /collections/${collectionId}/recipes/${recipeId}`, { saved: true });

    const logYesterday = async (workoutId: string, time: string) =>
        create("POST /logs", await fullLog(app, workoutId, `${YESTERDAY}T${time}:00Z`));
    const corrected = await logYesterday(LEGS, "12:00");
    const sets = [
        {
            exerciseId: exercise("sumo-squat"),
            reps: 9,
            weightKg: 8,
            targetReps: 10,
            inPlaceOf: exercise("squat"),
        },
        { exerciseId: exercise("sumo-squat"), reps: 0 },
        { exerciseId: exercise("plank"), seconds: 30 },
    ];
    await call(`PATCH /logs/${corrected.id}`, {
        sets,
        activeSeconds: 1200,
        note: "Tired legs",
        feeling: "hard",
    });
    await call(`DELETE /logs/${(await logYesterday(derivedId("workout", "loosen-up", 0), "14:00")).id}`);
    const mistaken = await logYesterday(derivedId("workout", "loosen-up", 1), "16:00");
    await create("POST /outside-workouts", { date: YESTERDAY, kind: "run", minutes: 35 });
    await create("POST /outside-workouts", { date: YESTERDAY, kind: "swim", minutes: 20 });

    const { sessions } = await call(`GET /calendar?from=${TODAY}&to=${addDays(TODAY, 30)}`);
    await call("POST /breaks", { backOn: addDays(TODAY, 5) });
    await call(`PATCH /sessions/${sessions[0].id}`, { date: TODAY });
    await call(`PATCH /sessions/${sessions.at(-1).id}`, { status: "skipped" });
    await create("POST /sessions", { workoutId: YOGA, date: TOMORROW });
    await create("POST /sessions", { workoutId: YOGA, date: addDays(TODAY, 2) });

    await (await signIn(app, "leaving@example.com")).call("DELETE /me");
    return { email, correctedLogId: corrected.id, mistakenLogId: mistaken.id };
}

/** She connects her health store and adds a photo. Then she looks at older history, which the phone caches. */
export async function liveOnline(phone) {
    await phone.go("/progress/activity");
    await phone.tap("Allow the app to read it", "switch");
    await phone.type("Simulated steps", "4,000");
    await phone.tap("Put in the store");
    await phone.sees("From your health data.");
    await phone.go("/progress/photos");
    await addPhoto(phone);
    await phone.page.waitForFunction(
        () => !Object.keys(localStorage).some((key) => key.includes(":work:photo:")),
    );
    await phone.synced();

    const cached = (route: string) =>
        phone.page.waitForFunction(
            (name) => Object.keys(localStorage).some((key) => key.includes(`:cache:${name}`)),
            route,
        );
    await phone.go("/train?date=2027-01-20");
    await cached("GET /calendar");
    await phone.tab("Year");
    await cached("GET /years");
    await phone.go("/logs");
    await cached("GET /logs");
}

/** None of this reaches the server. She ends with a partial workout saved, and today's session under way. */
export async function liveOffline(phone, { correctedLogId, mistakenLogId }) {
    /** A second passes before each tap, since the player ignores one that follows another at once. */
    async function tap(...names: (string | RegExp)[]) {
        for (const name of names) {
            await phone.control(name).waitFor();
            await phone.page.clock.fastForward(1000);
            await phone.tap(name);
        }
    }
    /** Taps, and waits until the phone has stored a write to this route. */
    async function queue(route: string, ...names: (string | RegExp)[]) {
        await tap(...names);
        await phone.page.waitForFunction(
            (wanted) =>
                Object.entries(localStorage).some(
                    ([key, stored]) =>
                        key.includes(":work:queue:") && JSON.parse(stored).value.route === wanted,
                ),
            route,
        );
    }

    await phone.goOffline();
    await phone.go("/progress/photos");
    await addPhoto(phone);

    await phone.go("/profile/training");
    await queue("DELETE /swaps/:exerciseId", /^Stop swapping/);
    await phone.tap("Jumping", "checkbox");
    await queue("PATCH /me", "Save");

    await phone.go(`/logs/${correctedLogId}`);
    await tap("Edit");
    await phone.type("Note", "Tired legs, but done");
    await queue("PATCH /logs/:id", "Save");
    await phone.go(`/logs/${mistakenLogId}`);
    await queue("DELETE /logs/:id", "Delete workout", "Delete");

    await phone.go(`/train?date=${YESTERDAY}`);
    await queue("DELETE /outside-workouts/:id", "Delete Swim, 20 min", "Delete");
    await tap("Add to this day");
    await phone.tap("Class", "radio");
    await phone.type("Minutes", "40");
    await queue("POST /outside-workouts", /^Add to \w+ \d+ \w+$/);

    await phone.go(`/train?date=${TOMORROW}`);
    await queue("DELETE /sessions/:id", "Take it off");
    await queue("POST /sessions", "Add to this day", /^Whole body/);
    await queue("POST /breaks", /^Strong Start/, /^Take a break/, "Start the break");
    await queue("POST /shifts/undo", "Undo");

    await phone.go("/");
    await tap("Start workout", "Got it, let's start", "All exercises", /^Squat/, "Set done", "Swap");
    await phone.tap(/^Sumo squat/, "radio");
    await queue("PUT /swaps/:exerciseId", "Always swap it");
    await queue("POST /logs", "Start set 2", "Set done", "End", "Save and end");
    await tap("Continue", "Start workout", "All exercises", /^Sumo squat/, "Set done");
    await phone.control("Start set 2").waitFor();
}
