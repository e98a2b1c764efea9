import { found, Refusal } from "../refusal";
import type { Slice } from "../sync/slice";
import { noReply, type WriteRule, type WriteRules } from "../sync/write_rule";

const subjectOf = (exerciseId: string) => `swap:${exerciseId}`;

const slice = ({ exerciseId }: { exerciseId: string }): Slice => ({
    standingSwaps: [{ where: { exerciseId: [exerciseId] } }],
    lastChanges: [{ where: { subject: [subjectOf(exerciseId)] } }],
});

const setSwap: WriteRule<"PUT /swaps/:exerciseId"> = {
    slice,
    apply(draft, { exerciseId, replacementId }, context) {
        for (const id of [exerciseId, replacementId]) found(context.content.exercises.get(id), "exercise");
        if (replacementId === exerciseId)
            throw new Refusal(422, "swap_for_itself", "An exercise can't be swapped for itself.");
        const agrees = draft.get("standingSwaps", exerciseId)?.replacementId === replacementId;
        if (draft.claimIfLatest(subjectOf(exerciseId), context, { agrees }))
            draft.put("standingSwaps", { exerciseId, replacementId, createdAt: context.madeAt });
    },
    reply: noReply,
    // The phone's catalogue may have lost an exercise that the workout under way still holds.
    queue: { queuedIfRefused: true },
};

const removeSwap: WriteRule<"DELETE /swaps/:exerciseId"> = {
    slice,
    apply(draft, { exerciseId }, context) {
        const swap = draft.get("standingSwaps", exerciseId);
        found(swap ?? context.content.exercises.get(exerciseId), "exercise");
        if (draft.claimIfLatest(subjectOf(exerciseId), context, { agrees: !swap }) && swap)
            draft.remove("standingSwaps", exerciseId);
    },
    reply: noReply,
    queue: { doneIfNotFound: true },
};

export const swapWrites = {
    "PUT /swaps/:exerciseId": setSwap,
    "DELETE /swaps/:exerciseId": removeSwap,
} satisfies Partial<WriteRules>;
