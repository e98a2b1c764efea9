import type { BodyEntry, BodyMetrics } from "../contract/body";
import { derivedId } from "../ids";
import { grantAchievements, pointsSlice } from "../points/ledger";
import { streakSlice } from "../points/streak";
import { deleteForGood, deletableSlice, wasCreated } from "../sync/deletions";
import type { Draft } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import { joinSlices, type Slice } from "../sync/slice";
import { found, Refusal } from "../refusal";
import type { PlainDate } from "../time/dates";
import { noReply, type WriteContext, type WriteRule, type WriteRules } from "../sync/write_rule";
import { lostByOverwriting } from "./overwriting";

export const NO_METRICS: BodyMetrics = {
    weightKg: null,
    waistCm: null,
    hipsCm: null,
    chestCm: null,
    bodyFatPct: null,
    note: null,
};

export const bodyEntrySlice = (date: PlainDate): Slice => ({
    bodyEntries: [{ where: { date: [date] } }],
    lastChanges: [{ where: { subject: [`body:${date}`] } }],
});

const weighIns = (entry: BodyEntry | BodyMetrics | undefined) => Number(entry?.weightKg != null);

function assertNotAhead(date: PlainDate, today: PlainDate): void {
    if (date > today)
        throw new Refusal(422, "future_date", "That day is still to come. Choose today or earlier.");
}

export function putBodyEntry(
    draft: Draft,
    context: WriteContext,
    date: PlainDate,
    metrics: BodyMetrics,
): void {
    draft.addToTotal("weighIns", weighIns(metrics) - weighIns(draft.get("bodyEntries", date)));
    draft.put("bodyEntries", { id: derivedId(draft.head.user.id, date), date, ...metrics });
    grantAchievements(draft, context, context.today, context.madeAt);
}

export function removeBodyEntry(draft: Draft, date: PlainDate): void {
    draft.addToTotal("weighIns", -weighIns(draft.get("bodyEntries", date)));
    draft.remove("bodyEntries", date);
}

const dateTaken = () =>
    new Refusal(409, "date_taken", "You already have an entry for that day. Overwrite it?");

const saveBodyEntry: WriteRule<"PUT /body-entries/:date"> = {
    slice: ({ date }, { today }) => joinSlices(pointsSlice(today), streakSlice(today), bodyEntrySlice(date)),
    apply(draft, { date, overwrite, replaces, note, ...figures }, context) {
        const taken = draft.get("bodyEntries", date);
        // After a flight west, an entry of hers can lie on a day that has not begun.
        if (!taken) assertNotAhead(date, context.today);
        if (Object.values(figures).every((figure) => figure === null)) {
            throw new Refusal(400, "empty_entry", "Enter a weight or at least one measurement.");
        }
        if (taken && !overwrite) throw dateTaken();
        if (!draft.claimIfLatest(`body:${date}`, context)) return;
        const metrics = { ...figures, note: note || null };
        if (replaces && lostByOverwriting(taken, metrics, replaces)) throw dateTaken();
        putBodyEntry(draft, context, date, metrics);
    },
    reply: (draft, { date }) => ownedIfThere(draft.head.user.id, draft.get("bodyEntries", date)),
    queue: {
        // An overwrite is of the entry that she was shown, so it stays on that entry's date if it can.
        redate: ({ date, overwrite }, to) => ({ date: overwrite && !to.wasAhead ? date : to.day(date) }),
    },
};

const deleteBodyEntry: WriteRule<"DELETE /body-entries/:date"> = {
    slice: ({ date }) => bodyEntrySlice(date),
    apply(draft, { date }, context) {
        if (!draft.claimIfLatest(`body:${date}`, context, { agrees: !draft.get("bodyEntries", date) }))
            return;
        removeBodyEntry(draft, date);
    },
    reply: noReply,
    queue: { redate: ({ date }, to) => ({ date: to.wasAhead ? to.day(date) : date }) },
};

const photoSlice = ({ id }: { id: string }) => deletableSlice("photos", id);

const addPhoto: WriteRule<"POST /photos"> = {
    slice: photoSlice,
    isRepeat: (draft, { id }) => wasCreated(draft, "photos", id),
    apply(draft, photo, { today }) {
        assertNotAhead(photo.date, today);
        draft.put("photos", photo);
    },
    reply: (draft, { id }) => ownedIfThere(draft.head.user.id, draft.get("photos", id)),
};

const deletePhoto: WriteRule<"DELETE /photos/:id"> = {
    slice: photoSlice,
    apply: (draft, { id }, context) =>
        deleteForGood(draft, "photos", found(draft.get("photos", id), "photo").id, context),
    reply: noReply,
    queue: { doneIfNotFound: true },
};

export const bodyWrites = {
    "PUT /body-entries/:date": saveBodyEntry,
    "DELETE /body-entries/:date": deleteBodyEntry,
    "POST /photos": addPhoto,
    "DELETE /photos/:id": deletePhoto,
} satisfies Partial<WriteRules>;
