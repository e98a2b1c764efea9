import { found, Refusal } from "@fitness/core/refusal";
import { redatingOf } from "@fitness/core/sync/redate";
import { byTime } from "@fitness/core/time/dates";
import { createStore } from "zustand/vanilla";
import { isOffline, isRefused } from "@/api/errors";
import { privateFiles } from "@/services/private_files";
import { photoFileName } from "@/services/private_files/photo_file_name";
import type { BaseAccount, Phone } from "./account";
import type { WorkValue } from "./stored/work_kinds";
import { failureOf } from "./sync_state";

const PREFIX = "photo:";
const UPLOAD_TIMEOUT_MS = 120_000;

/** A photo that only this phone has. One with a `problem` was refused, and waits for her to retry or discard it. */
export type PendingPhoto = WorkValue<typeof PREFIX>;

/** Asks `isSignedIn` because nothing may be put back on the phone once she has signed out or deleted her account. */
export function createPhotoUploads(account: BaseAccount, phone: Phone, isSignedIn: () => boolean) {
    const store = createStore(() => ({
        pending: [] as PendingPhoto[],
        sendingId: null as string | null,
        /** Why the last try stopped, unless she was simply offline. It holds up every photo that is due. */
        failure: null as unknown,
    }));
    const { work } = account.storage;
    const files = privateFiles.folder(account.userId, "work");
    const without = (id: string) => store.getState().pending.filter((photo) => photo.id !== id);
    const show = (pending: PendingPhoto[]) =>
        store.setState({ pending: pending.sort(byTime((photo) => photo.madeAt)) });
    const nextDue = () => store.getState().pending.find((photo) => !photo.problem);
    const fileOf = async (id: string) => found(await files.find(photoFileName(id)), "photo");
    // Photos that cannot be read now stay stored for the next launch, and must not stop her adding more.
    const loaded = work.readAll(PREFIX).then(show, console.warn);
    let running: Promise<void> | undefined;

    async function keep(photo: PendingPhoto): Promise<void> {
        await loaded;
        await work.write(`${PREFIX}${photo.id}`, photo);
        show([...without(photo.id), photo]);
    }

    account.clock.correctAtSync(
        () => store.getState().pending,
        (photo, correction) => {
            const date = redatingOf(photo, correction).day(photo.date);
            return keep({ ...photo, date, madeAt: correction.trueTime, phoneTime: undefined });
        },
    );

    async function forget(id: string): Promise<void> {
        show(without(id));
        await work.remove(`${PREFIX}${id}`);
        await files.remove(photoFileName(id));
    }

    async function sync(): Promise<void> {
        if (!(await account.sync())) throw failureOf(account.network.getState());
    }

    /** Every step can be repeated, and the phone keeps the photo until her timeline has it. */
    async function upload({ id, date, pose, madeAt, timezone }: PendingPhoto): Promise<void> {
        // Not through the queue, which would judge the photo as of now and not of when she took it.
        const headers = { "Idempotency-Key": id, "X-Made-At": madeAt, "X-Time-Zone": timezone };
        const uri = await fileOf(id);
        const file = { headers, data: await privateFiles.uploadForm(uri), timeout: UPLOAD_TIMEOUT_MS };
        const { mediaId } = await account.call("POST /media", { purpose: "photo" }, file);
        await account.call("POST /photos", { id, date, pose, mediaId }, { headers });
        if (isSignedIn())
            await privateFiles.folder(account.userId, "cache").copyIn(photoFileName(mediaId), uri);
        await sync();
    }

    async function run(): Promise<void> {
        await loaded;
        for (let photo; (photo = nextDue());) {
            if (photo.phoneTime) {
                // A sync checks its time, which can change its date.
                await sync();
                if (nextDue() === photo) return;
                continue;
            }
            store.setState({ sendingId: photo.id, failure: null });
            try {
                await upload(photo);
                await forget(photo.id);
            } catch (error) {
                if (!isSignedIn() || !(isRefused(error) || error instanceof Refusal)) throw error;
                await keep({ ...photo, problem: { code: error.code, message: error.message } });
            }
        }
    }

    /** Uploads what is due, oldest first. It never rejects. */
    function send(): Promise<void> {
        return (running ??= run()
            .catch((error) => {
                store.setState({ failure: isOffline(error) ? null : error });
                // The sync then watches the connection, and its return is the cue to send again.
                void account.sync();
            })
            .finally(() => {
                running = undefined;
                store.setState({ sendingId: null });
            }));
    }

    /** Settles once the photo is safe on the phone, never waiting for the network. */
    async function add(
        uri: string,
        details: Pick<PendingPhoto, "date" | "pose" | "timezone">,
    ): Promise<void> {
        const id = phone.newId();
        await files.copyIn(photoFileName(id), uri);
        await keep({ ...details, id, ...account.clock.madeNow() });
        void send();
    }

    async function retry({ problem: _, ...photo }: PendingPhoto): Promise<void> {
        await keep(photo);
        void send();
    }

    async function discard({ id }: PendingPhoto): Promise<void> {
        // Its upload may have begun, or even ended, while she was being asked.
        if (store.getState().sendingId === id) await running;
        await forget(id);
        if (account.member.getState().data?.tables.photos[id])
            await account.write("DELETE /photos/:id", { id });
    }

    return { store, loaded, nextDue, fileOf, add, send, retry, discard };
}
