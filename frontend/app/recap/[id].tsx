import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { RecapView } from "@/components/celebration/recap_view";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { useProgramRuns } from "@/components/schedule/use_program_runs";

const close = () => (router.canGoBack() ? router.back() : router.replace("/"));

export default function RecapScreen() {
    const { t } = useTranslation("celebration");
    const { id } = useLocalSearchParams<{ id: string }>();
    const run = useProgramRuns().find(({ schedule }) => schedule.id === id);
    if (run?.state === "finished") return <RecapView run={run} onClose={close} />;
    return (
        <Screen back={close}>
            <EmptyState
                icon="flag-checkered"
                title={t("recap.notFinished")}
                message={t("recap.notFinishedMessage")}
            />
        </Screen>
    );
}
