import { failureCode } from "../database/failures";
import { keepRemindingOfTrials } from "../domains/billing/trial_reminders";
import { EDITOR_EMAIL, STAND_IN_CODE } from "./codes";
import { startStandIn } from "./stand_in";

const { PORT, DATA_DIR, DATABASE_URL } = process.env;
const port = Number(PORT || 3000);

try {
    if (!Number.isInteger(port) || port < 0 || port > 65_535) {
        throw new Error("PORT must be a number from 0 to 65535.");
    }
    const { url, context, close } = await startStandIn({
        port,
        dataDir: DATA_DIR || ".data",
        databaseUrl: DATABASE_URL,
        demoMembers: true,
    });
    const stopReminding = keepRemindingOfTrials(context, console.error);
    for (const signal of ["SIGINT", "SIGTERM"])
        process.on(
            signal,
            () =>
                void stopReminding()
                    .then(close)
                    .then(() => process.exit()),
        );
    console.log(`The app is at ${url}/app`);
    console.log(
        `Sign in with any e-mail address and the code ${STAND_IN_CODE}. ${EDITOR_EMAIL} is an editor.`,
    );
} catch (error) {
    const taken = failureCode(error) === "EADDRINUSE";
    console.error(taken ? `Port ${port} is taken. Set PORT to another.` : String(error));
    process.exit(1);
}
