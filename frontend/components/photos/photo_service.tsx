import { useEffect } from "react";
import { useStore } from "zustand";
import { useAccount, useHasAccess } from "@/state/hooks";
import { dropDeletedPhotos } from "@/state/photo_files";
import { onForeground } from "@/util/foreground";
import { isDown } from "@/state/sync_state";

const RETRY_MS = 60_000;

/** Keeps trying her waiting photos, on whatever screen she is. */
export function PhotoService() {
    const account = useAccount();
    const uploads = account.photoUploads;
    const hasAccess = useHasAccess();
    const waiting = useStore(uploads.store, () => uploads.nextDue() !== undefined);
    const reachable = useStore(account.network, ({ connection }) => !isDown(connection));

    useEffect(() => dropDeletedPhotos(account), [account]);

    useEffect(() => {
        if (!waiting || !reachable) return;
        const stopWatchingApp = onForeground(uploads.send);
        // For a server that answers the sync and fails the upload.
        const timer = setInterval(uploads.send, RETRY_MS);
        return () => {
            stopWatchingApp();
            clearInterval(timer);
        };
    }, [uploads, waiting, reachable]);

    useEffect(() => {
        if (!hasAccess) return;
        void uploads.loaded.then(() => {
            const parked = uploads.store
                .getState()
                .pending.filter(({ problem }) => problem?.code === "no_access");
            return Promise.all(parked.map(uploads.retry));
        });
    }, [uploads, hasAccess]);

    return null;
}
