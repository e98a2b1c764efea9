const [MINUTE_MS, DAY_MS, YEAR_MS] = [60_000, 86_400_000, 365 * 86_400_000];
const ERRORS_MS = [0, 0, -3 * MINUTE_MS, 3 * MINUTE_MS, -DAY_MS, DAY_MS, -YEAR_MS, YEAR_MS];

/** A sync with no fault in it, after which the phone has stored what its clock is out by. */
async function syncCleanly(world, phone) {
    const { offline } = phone;
    [world.faulty, phone.offline] = [false, false];
    await (await phone.open()).sync();
    [world.faulty, phone.offline] = [true, offline];
}

/**
 * Changes a phone's clock, in the two ways that leave the true time of each write possible to know: by any
 * amount between two syncs with no write between them, or once by a year at any moment, offline too.
 */
export async function changeClock(world, phone) {
    const { chance } = world;
    if (phone.clockIsChecked && chance.happens(0.6)) {
        phone.clockAheadMs += chance.pick([-YEAR_MS, YEAR_MS]);
        phone.clockIsChecked = false;
        phone.offline ||= chance.happens(0.5);
        return;
    }
    await syncCleanly(world, phone);
    phone.clockAheadMs = chance.pick(ERRORS_MS);
    await syncCleanly(world, phone);
    phone.clockIsChecked = true;
}
