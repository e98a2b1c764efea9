import { expect, test } from "vitest";
import { MAX_NOTIFICATIONS, planNotifications } from "../../reminders/notifications";
import { instantOf } from "../../time/instants";
import { contentWith, member } from "../support/member";
import { playing } from "../support/player";

const NOW = "2027-03-08T08:00Z";

/** Mon, Wed and Fri from Monday 8 March, with reminders at 18:00. */
function scheduled({ weeks = 1, ...settings } = {}) {
    const her = member({ start: NOW, content: contentWith({ weeks }), reminderTime: "18:00", ...settings });
    her.schedule();
    return her;
}

function plan(her, { now = NOW, active = null, ...entitlement } = {}) {
    const data = { ...her.data, entitlement: { ...her.data.entitlement, status: "active", ...entitlement } };
    return planNotifications(data, active, instantOf(now));
}
const brief = (planned) => planned.map(({ kind, at }) => `${kind} ${at.slice(8, 19)}`);

test("a reminder comes at her time on each day with an open session, across a change of the clocks", () => {
    const planned = plan(scheduled({ weeks: 2, timezone: "America/New_York" }));
    expect(brief(planned).slice(2, 4)).toEqual(["session 12T23:00:00", "session 15T22:00:00"]);
    expect(planned).toHaveLength(6);
});

test("done and skipped sessions have none, and two on one day share one", () => {
    const her = scheduled({ weeks: 2 });
    const [first, second, third] = her.sessions;
    her.train({ session: first });
    her.write("PATCH /sessions/:id", { id: second.id, status: "skipped" });
    her.write("PATCH /sessions/:id", { id: third.id, date: "2027-03-15" });
    expect(plan(her)[0]).toEqual({
        kind: "session",
        at: "2027-03-15T18:00:00.000Z",
        titles: ["Workout 2", "Workout 0"],
    });
});

test("there is none for a time that has passed, or with reminders off", () => {
    expect(brief(plan(scheduled(), { now: "2027-03-10T18:00Z" }))).toEqual(["session 12T18:00:00"]);
    expect(plan(scheduled({ reminderTime: null }))).toEqual([]);
});

test("there is none while lapsed, or for after a plan that will not renew", () => {
    expect(plan(scheduled(), { status: "expired" })).toEqual([]);
    expect(plan(scheduled(), { status: "none" })).toEqual([]);
    const expiresAt = "2027-03-10T12:00:00.000Z";
    expect(brief(plan(scheduled(), { expiresAt }))).toEqual(["session 08T18:00:00"]);
    expect(plan(scheduled(), { expiresAt, willRenew: true })).toHaveLength(3);
});

test("a trial's end is announced two days before, even with reminders off", () => {
    const trial = { status: "trial", expiresAt: "2027-03-15T02:00:00.000Z", willRenew: true };
    const her = scheduled({ reminderTime: null, timezone: "America/New_York" });
    expect(plan(her, trial)).toEqual([
        { kind: "trial", at: "2027-03-13T02:00:00.000Z", endsOn: "2027-03-14", willRenew: true },
    ]);
    expect(plan(her, { ...trial, now: "2027-03-14T00:00Z" })).toEqual([]);
});

test("a timed set and its rest are announced unless paused, and today's reminder is dropped", () => {
    const her = scheduled();
    const items = [
        { seconds: 30, restSeconds: 60 },
        { name: "plank", seconds: 30 },
    ];
    const player = playing(items, { her, at: NOW, sessionId: her.sessions[0].id }).watch(5);
    const planned = plan(her, player);
    expect(brief(planned).slice(0, 3)).toEqual([
        "set_over 08T08:00:35",
        "rest_over 08T08:01:35",
        "session 10T18:00:00",
    ]);
    expect(planned[1].exercise).toBe("plank");
    expect(plan(her, player.tap("pause")).map(({ kind }) => kind)).toEqual(["session", "session"]);
});

test("a year of sessions stays below iOS's 64, and crowds out neither a rest nor the trial", () => {
    const her = scheduled({ weeks: 52 });
    const player = playing([{ sets: 2, reps: 5, restSeconds: 60 }], { at: NOW }).tap();
    const trial = { status: "trial", expiresAt: "2028-03-01T00:00:00.000Z" };
    const planned = plan(her, { ...player, ...trial });
    expect(planned).toHaveLength(MAX_NOTIFICATIONS);
    expect(MAX_NOTIFICATIONS).toBeLessThan(64);
    expect(planned.slice(0, 3).map(({ kind }) => kind)).toEqual(["rest_over", "trial", "session"]);
});

test("on a phone that is 3 minutes slow, a reminder rings at the true time and a timer at its own", () => {
    const data = { ...scheduled().data, entitlement: { status: "active", expiresAt: null } };
    const resting = { phase: "rest", position: 0, items: [{ exercise: { name: "Squat" } }], paused: false };
    const active = {
        ...resting,
        asOf: instantOf("2027-03-08T07:57Z"),
        timer: { totalMs: 30_000, leftMs: 30_000 },
    };
    const planned = planNotifications(data, active, instantOf(NOW), 180_000);
    expect(brief(planned).slice(0, 2)).toEqual(["rest_over 08T07:57:30", "session 08T17:57:00"]);
});
