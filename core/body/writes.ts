import type { BodyEntry, BodyMetrics } from "../contract/body";
import { derivedId } from "../ids";
import { grantAchievements, pointsSlice } from "../points/ledger";
import { deleteForGood, deletionSlice, wasCreated } from "../sync/deletions";
import type { Draft } from "../sync/draft";
import { ownedIfThere } from "../sync/replies";
import type { Slice } from "../sync/slice";
import { found, Refusal } from "../refusal";
import type { PlainDate } from "../time/dates";
import { noReply, type WriteContext, type WriteRule } from "../sync/write_rule";

export const NO_METRICS: BodyMetrics = {
    weightKg: null,
    waistCm: null,
    hipsCm: null,
    chestCm: null,
    bodyFatPct: null,
    note: null,
};

const entrySlice = (date: PlainDate): Slice => ({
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

export const saveBodyEntry: WriteRule<"PUT /body-entries/:date"> = {
    slice: ({ date }, { today }) => ({ ...pointsSlice(today), ...entrySlice(date) }),
    apply(draft, { date, overwrite, note, ...figures }, context) {
        const taken = draft.get("bodyEntries", date) !== undefined;
        // After a flight west, an entry of hers can lie on a day that has not begun.
        if (!taken) assertNotAhead(date, context.today);
        if (Object.values(figures).every((figure) => figure === null)) {
            throw new Refusal(400, "empty_entry", "Enter a weight or at least one measurement.");
        }
        if (taken && !overwrite) {
            throw new Refusal(409, "date_taken", "You already have an entry for that day. Overwrite it?");
        }
        if (!draft.claimIfLatest(`body:${date}`, context)) return;
        putBodyEntry(draft, context, date, { ...figures, note: note || null });
    },
    reply: ({ user, tables }, { date }) => ownedIfThere(user.id, tables.bodyEntries[date]),
};

export const deleteBodyEntry: WriteRule<"DELETE /body-entries/:date"> = {
    slice: ({ date }) => entrySlice(date),
    apply(draft, { date }, context) {
        if (!draft.claimIfLatest(`body:${date}`, context)) return;
        draft.addToTotal("weighIns", -weighIns(draft.get("bodyEntries", date)));
        draft.remove("bodyEntries", date);
    },
    reply: noReply,
};

const photoSlice = ({ id }: { id: string }): Slice => ({ photos: [{ where: { id: [id] } }] });

export const addPhoto: WriteRule<"POST /photos"> = {
    slice: (photo) => ({ ...photoSlice(photo), ...deletionSlice("photos", photo.id) }),
    isRepeat: (tables, { id }) => wasCreated(tables, "photos", id),
    apply(draft, photo, { today }) {
        assertNotAhead(photo.date, today);
        draft.put("photos", photo);
    },
    reply: ({ user, tables }, { id }) => ownedIfThere(user.id, tables.photos[id]),
};

export const deletePhoto: WriteRule<"DELETE /photos/:id"> = {
    slice: photoSlice,
    apply: (draft, { id }, context) =>
        deleteForGood(draft, "photos", found(draft.get("photos", id), "photo").id, context),
    reply: noReply,
};
