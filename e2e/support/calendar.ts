import { logOf, scheduleFrom } from "../../backend/tests/support/training";

/** Schedules Strong Start on Monday, Wednesday and Friday, and gives its sessions. */
export async function scheduled(her, startDate = "2027-01-06", rest = {}) {
    return (await her.call("POST /schedules", scheduleFrom(startDate, rest))).sessions;
}

/** Logs the session as done at 08:00 UTC on its day, which must not be ahead of the clock. */
export function finish(her, session, rest = {}) {
    const log = logOf(session, `${session.date}T08:00:00Z`, {
        endedAt: `${session.date}T08:25:00Z`,
        ...rest,
    });
    return her.call("POST /logs", log);
}

export function walk(her, date: string, steps: number) {
    const day = {
        date,
        steps,
        distanceM: Math.round(steps * 0.735),
        activeKcal: Math.round(steps / 25),
        source: "health",
    };
    return her.call("PUT /activity", { deviceId: "phone", days: [day] });
}

/** The server's sessions in early 2027, as "01-06 planned". */
export async function sessionsOf(her) {
    const { sessions } = await her.call("GET /calendar?from=2027-01-01&to=2027-06-30");
    return sessions.map(({ date, status }) => `${date.slice(5)} ${status}`);
}

/** Taps a spot twice, whatever is there the second time. The clock is held, so a slow machine is as quick. */
export async function doubleTap({ page }, control) {
    await control.tap({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
    for (let taps = 0; taps < 2; taps++) {
        await page.touchscreen.tap(x + width / 2, y + height / 2);
        await page.clock.runFor(300);
    }
    await page.clock.resume();
}

/** The month grid of a phone, with a finger that sends real touch events. */
export async function calendarOf({ page }) {
    const touch = await page.context().newCDPSession(page);
    const day = (date: string) => page.getByTestId(`day-${date}`).filter({ visible: true });
    const send = (type, ...touchPoints) => touch.send("Input.dispatchTouchEvent", { type, touchPoints });
    let at = { x: 0, y: 0 };

    async function middleOf(date: string, across = 0.5) {
        const { x, y, width, height } = await day(date).boundingBox();
        return { x: x + width * across, y: y + height / 2 };
    }
    async function slideTo(to, steps = 8) {
        const from = at;
        for (let step = 1; step <= steps; step++) {
            at = {
                x: from.x + ((to.x - from.x) * step) / steps,
                y: from.y + ((to.y - from.y) * step) / steps,
            };
            await send("touchMove", at);
        }
    }
    async function press(date: string, across = 0.5) {
        // Waits for a toast or a sheet to leave the day uncovered.
        await day(date).tap({ trial: true });
        await send("touchStart", (at = await middleOf(date, across)));
    }
    const grid = {
        day,
        /** Waits until the day reads as `pattern` to a screen reader. */
        shows: (date: string, pattern: RegExp) => day(date).and(page.getByLabel(pattern)).waitFor(),
        /** `across` is how far across the day she holds it, from 0 to 1. */
        async lift(date: string, across = 0.5) {
            await press(date, across);
            await page.getByTestId("lifted-session").waitFor();
        },
        over: async (date: string) => slideTo(await middleOf(date)),
        /** Rests at a side for one turn of the month. The clock is stepped, so a slow machine gets no second turn. */
        async turn(side: "left" | "right") {
            const { width } = page.viewportSize();
            await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
            await slideTo({ x: side === "left" ? 6 : width - 6, y: at.y });
            await page.clock.runFor(1000);
            await slideTo({ x: width / 2, y: at.y });
            await page.clock.resume();
        },
        async letGo() {
            await send("touchEnd");
            await page.getByTestId("lifted-session").waitFor({ state: "detached" });
        },
        async drag(from: string, to: string, across = 0.5) {
            await grid.lift(from, across);
            await grid.over(to);
            await grid.letGo();
        },
        async swipe(from: string, distance: number) {
            await press(from);
            await slideTo({ x: at.x + distance, y: at.y }, 4);
            await send("touchEnd");
        },
    };
    return grid;
}
