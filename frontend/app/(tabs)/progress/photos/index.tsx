import { timelineOf } from "@fitness/core/body/photos";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ScreenList } from "@/components/general/screen_list";
import { Button, ButtonRow } from "@/components/general/button";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { PendingPhotoCard } from "@/components/photos/pending_photo_card";
import { TimelineDay } from "@/components/photos/timeline_day";
import { useAccount, useHasAccess, useRows } from "@/state/hooks";

export default function Photos() {
    const { t } = useTranslation("body");
    const photos = useRows("photos");
    const days = useMemo(() => timelineOf(photos), [photos]);
    const pending = useStore(useAccount().photoUploads.store, (uploads) => uploads.pending);
    const add = useHasAccess()
        ? { label: t("photos.add"), onPress: () => router.push("/progress/photos/add") }
        : undefined;
    const header = { title: t("photos.title"), subtitle: t("photos.private"), back: "/progress" };

    if (photos.length + pending.length === 0) {
        return (
            <Screen {...header}>
                <EmptyState
                    icon="camera"
                    title={t("photos.emptyTitle")}
                    message={t("photos.emptyMessage")}
                    action={add}
                />
            </Screen>
        );
    }
    return (
        <Screen
            {...header}
            scroll={false}
            footer={
                <ButtonRow>
                    {photos.length > 1 && (
                        <Button
                            variant="outline"
                            label={t("photos.compare")}
                            onPress={() => router.push("/progress/photos/compare")}
                        />
                    )}
                    {add && <Button {...add} />}
                </ButtonRow>
            }
        >
            <ScreenList
                data={days}
                initialNumToRender={4}
                keyExtractor={(day) => day.date}
                renderItem={({ item }) => <TimelineDay {...item} />}
                ListHeaderComponent={
                    <>
                        {pending.map((photo) => (
                            <PendingPhotoCard key={photo.id} photo={photo} />
                        ))}
                    </>
                }
            />
        </Screen>
    );
}
