import type { Program, Workout } from "../contract/content";
import type { ScheduledSession, SessionStatus } from "../contract/training";
import { MAX_DAYS_AHEAD, MAX_UPCOMING_SESSIONS } from "../limits";
import { Refusal } from "../refusal";
import { addDays, daysBetween, later, weekdayOf, type PlainDate, type Weekday } from "../time/dates";
import { instantOf } from "../time/instants";

export interface Layout {
    startDate: PlainDate;
    weekdays: readonly Weekday[];
    sessionsPerWeek: number;
}

/** Dates each entry: the first chosen weekday after the one before it, and not before its program week begins. */
export function layOut<Entry>(
    entries: readonly Entry[],
    layout: Layout,
): { entry: Entry; date: PlainDate }[] {
    const { startDate, weekdays, sessionsPerWeek } = layout;
    if (weekdays.length === 0) return [];
    let earliest = startDate;
    return entries.map((entry, index) => {
        const from = later(earliest, addDays(startDate, 7 * Math.floor(index / sessionsPerWeek)));
        const date = addDays(
            from,
            Math.min(...weekdays.map((weekday) => (weekday - weekdayOf(from) + 7) % 7)),
        );
        earliest = addDays(date, 1);
        return { entry, date };
    });
}

function programWorkouts(workouts: Iterable<Workout>, programId: string): Workout[] {
    return [...workouts]
        .filter((workout) => workout.programId === programId && workout.published)
        .sort((a, b) => a.order - b.order);
}

/** One workout for each of the program's sessions, repeating in order. */
export function workoutSequence(program: Program, workouts: Iterable<Workout>): Workout[] {
    const cycle = programWorkouts(workouts, program.id);
    const count = program.weeks * program.sessionsPerWeek;
    return Array.from({ length: count }, (_, position) => cycle[position % cycle.length] ?? []).flat();
}

export function newSession(
    { id: workoutId, programId, title }: Workout,
    place: Pick<ScheduledSession, "id" | "scheduleId" | "position" | "date">,
): ScheduledSession {
    // Planning a session is no change to it, so a move from a phone whose clock is behind still counts.
    const changedAt = instantOf(0);
    return {
        ...place,
        programId,
        workoutId,
        title,
        status: "planned",
        completedAt: null,
        changedAt,
        previous: null,
    };
}

export function sessionStatus(session: ScheduledSession, today: PlainDate): SessionStatus {
    return session.status === "planned" && session.date < today ? "missed" : session.status;
}

/** The session as clients see it, with "missed" worked out. */
export function sessionOn(session: ScheduledSession, today: PlainDate): ScheduledSession {
    const status = sessionStatus(session, today);
    return status === session.status ? session : { ...session, status };
}

/** Planned by itself, and so no part of any run through its program. */
export function isSingle({ scheduleId }: ScheduledSession): boolean {
    return scheduleId === null;
}

export function isUpcoming(session: ScheduledSession, today: PlainDate): boolean {
    return sessionStatus(session, today) === "planned";
}

/** What ending its program takes off her calendar. */
export function isOpenAhead({ status, date }: ScheduledSession, today: PlainDate): boolean {
    return status !== "done" && date >= today;
}

/** The runs of a program that Replace would end. */
export function clashingScheduleIds(
    sessions: readonly ScheduledSession[],
    programId: string,
    today: PlainDate,
): Set<string> {
    const upcoming = sessions.filter(
        (session) => session.programId === programId && isUpcoming(session, today),
    );
    return new Set(upcoming.flatMap((session) => session.scheduleId ?? []));
}

/** A schedule's planned and missed sessions, in program order. */
export function remainingSessions(
    sessions: readonly ScheduledSession[],
    scheduleId: string,
): ScheduledSession[] {
    return sessions
        .filter((session) => session.scheduleId === scheduleId && session.status === "planned")
        .sort((a, b) => a.position - b.position);
}

export function inDateOrder(a: ScheduledSession, b: ScheduledSession): number {
    return a.date === b.date ? a.position - b.position : a.date < b.date ? -1 : 1;
}

export function assertPlannable(date: PlainDate, today: PlainDate): void {
    if (date < today)
        throw new Refusal(422, "past_date", "That day has passed. Choose today or a later day.");
    if (daysBetween(today, date) > MAX_DAYS_AHEAD) {
        throw new Refusal(
            422,
            "too_far_ahead",
            "That is too far ahead. Choose a day within the next two years.",
        );
    }
}

export function assertRoomFor(count: number, sessions: readonly ScheduledSession[], today: PlainDate): void {
    if (sessions.filter((session) => isUpcoming(session, today)).length + count > MAX_UPCOMING_SESSIONS)
        throw new Refusal(422, "calendar_full", "Your calendar is full. End a program to make room.");
}
