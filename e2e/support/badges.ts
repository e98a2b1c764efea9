/** As if she had seen her badges. Their toast comes after a pause, and can take a tap meant for what it covers. */
export async function announceBadges(her) {
    const { rows } = await her.call("POST /sync", { revision: null, contentVersion: null, writeIds: [] });
    const achievementIds = rows.achievements.map((badge) => badge.achievementId);
    await her.call("POST /achievements/announced", { achievementIds });
}
