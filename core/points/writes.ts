import { noReply, type WriteRule, type WriteRules } from "../sync/write_rule";

const announceAchievements: WriteRule<"POST /achievements/announced"> = {
    slice: ({ achievementIds }) => ({ achievements: [{ where: { achievementId: achievementIds } }] }),
    apply(draft, { achievementIds }) {
        for (const id of achievementIds) {
            const earned = draft.get("achievements", id);
            if (earned) draft.put("achievements", { ...earned, announced: true });
        }
    },
    reply: noReply,
    queue: { isAutomatic: () => true, follows: () => ["badge:any"] },
};

export const pointsWrites = {
    "POST /achievements/announced": announceAchievements,
} satisfies Partial<WriteRules>;
