import { buildApp } from "../app";
import { keepRemindingOfTrials } from "../domains/billing/trial_reminders";
import { loadStarterContent } from "../domains/content/starter";
import { deleteStrayFiles } from "../domains/media/stray_files";
import { deleteUnattachedPhotos } from "../domains/media/unattached";
import { deleteExpiredSignIns } from "../domains/sign_in/expired";
import { environment, readSettings } from "../settings/environment";
import { productionContext } from "./context";

const HOUSEKEEPING_MS = 3_600_000;
const STOP_WITHIN_MS = 25_000;

async function start(): Promise<void> {
    const env = readSettings(environment, process.env);
    const context = await productionContext(env);
    await loadStarterContent(context.db);
    const app = await buildApp(context);
    const stopReminding = keepRemindingOfTrials(context, (err) => app.log.error({ err }, "trial_reminder"));
    app.addHook("onClose", () => stopReminding().then(() => context.db.close()));

    const keepHouse = () =>
        Promise.all([
            deleteExpiredSignIns(context.db, context.now()),
            deleteUnattachedPhotos(context),
            deleteStrayFiles(context),
        ]).catch((err) => app.log.error({ err }, "housekeeping"));
    setInterval(keepHouse, HOUSEKEEPING_MS);

    async function stop(): Promise<void> {
        app.log.info("stopping");
        setTimeout(() => process.exit(1), STOP_WITHIN_MS);
        await app.close();
        process.exit();
    }
    for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void stop());

    await app.listen({ host: env.HOST, port: env.PORT });
    void keepHouse();
}

await start().catch((error: Error) => {
    console.error(`The server did not start.\n${error.message}`);
    process.exit(1);
});
