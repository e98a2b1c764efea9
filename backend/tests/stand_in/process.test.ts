import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { launch, send } from "../support/processes";

test("a data folder serves one stand-in at a time, and outlives a kill", { timeout: 180_000 }, async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), "fitness-data-"));
    onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
    const start = () => {
        const standIn = launch(["--import", "tsx", "backend/stand_in/main.ts"], { DATA_DIR, PORT: "0" });
        onTestFinished(() => standIn.stop("SIGKILL"));
        return standIn;
    };

    const first = start();
    const { body } = await send(await first.listening(), "POST /auth/otp/verify", {
        email: "a@example.com",
        code: "123456",
    });

    const second = start();
    expect(await second.exited).toBe(1);
    expect(second.output()).toContain(`Another stand-in is already using ${DATA_DIR}`);

    await first.stop("SIGKILL");
    const third = start();
    const renewed = await send(await third.listening(), "POST /auth/refresh", {
        refreshToken: body.refreshToken,
    });
    expect(renewed.body.userId).toBe(body.userId);
    expect(await third.stop()).toBe(0);
});
