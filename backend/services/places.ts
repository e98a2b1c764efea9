import { Refusal } from "@fitness/core/refusal";

export const tooManyAtOnce = (what: string) =>
    new Refusal(429, "too_many_at_once", `You have many ${what} under way. Please try again in a moment.`);

/** Counts what each member has under way in this process. Taking a place gives the function that frees it. */
export function placesPerMember(max: number, what: string): (userId: string) => () => void {
    const taken = new Map<string, number>();
    const takenBy = (userId: string) => taken.get(userId) ?? 0;

    return function take(userId) {
        if (takenBy(userId) >= max) throw tooManyAtOnce(what);
        taken.set(userId, takenBy(userId) + 1);
        return function free() {
            if (takenBy(userId) > 1) taken.set(userId, takenBy(userId) - 1);
            else taken.delete(userId);
        };
    };
}
