import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { useContent } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { openPrograms } from "./links";
import { WorkoutsNotFetched } from "./workouts_not_fetched";

export function Unavailable({ kind }: { kind: "program" | "workout" }) {
    const { t } = useTranslation("programs");
    const fetched = useContent().version !== null;
    const isWhole = useWholeCatalogue(kind === "workout");
    if (kind === "workout" && fetched && !isWhole)
        return (
            <Screen back="/train">
                <WorkoutsNotFetched />
            </Screen>
        );
    return (
        <Screen back="/train">
            <EmptyState
                icon="dumbbell"
                title={t(fetched ? `gone.${kind}` : "notFetched.title")}
                message={t(fetched ? "gone.message" : "notFetched.message")}
                action={{ label: t("browse"), onPress: openPrograms }}
            />
        </Screen>
    );
}
