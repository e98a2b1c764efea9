import type { Workout } from "@fitness/core/contract/content";
import type { HerVersion } from "@fitness/core/training/her_version";
import { workoutInstead } from "@fitness/core/training/workout_instead";
import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { useContent, useMember } from "@/state/hooks";
import { useWholeCatalogue } from "@/state/use_whole_catalogue";
import { describeLength, factLine } from "./describe";
import { countChanges, describeChange } from "./describe_change";
import { previewWorkout } from "./links";
import { useAsPlayed } from "./use_as_played";

/** Heads a preview with how her version differs. Each swap is explained in its own row below. */
export function FitSummary({ workout, version }: { workout: Workout; version: HerVersion }) {
    const { t } = useTranslation("programs");
    const { exercises } = useContent();
    if (version.changes.length === 0) return null;
    return (
        <>
            {!version.fits && <NotFitting workout={workout} version={version} />}
            <RowCard>
                <Row
                    icon="sliders"
                    iconColor="primary"
                    label={t(version.fits ? "fit.title" : "fit.limits")}
                    detail={factLine(...countChanges(version.changes))}
                    onPress={() => router.push("/profile/training", { withAnchor: true })}
                />
                {version.changes
                    .filter((change) => change.kind === "leftOut")
                    .map((change) => (
                        <Row
                            key={change.exerciseId}
                            icon="minus"
                            iconColor="muted"
                            label={exercises.get(change.exerciseId)?.name ?? ""}
                            detail={describeChange(change, exercises)}
                        />
                    ))}
            </RowCard>
        </>
    );
}

function NotFitting({ workout, version }: { workout: Workout; version: HerVersion }) {
    const { t } = useTranslation("programs");
    const her = useMember((data) => data);
    const content = useContent();
    const asPlayed = useAsPlayed();
    const other = useMemo(() => workoutInstead(workout, her, content), [workout, her, content]);
    useWholeCatalogue(!other);
    const count = version.changes.filter((change) => change.kind === "notFitting").length;
    return (
        <>
            <Banner tone="danger" message={t("fit.workoutUnfit", { count })} />
            {other && (
                <RowCard>
                    <Row
                        icon="circle-check"
                        iconColor="primary"
                        label={t("fit.tryInstead", { title: other.title })}
                        detail={factLine(
                            content.programs.get(other.programId)?.title,
                            describeLength(asPlayed(other)),
                        )}
                        onPress={() => previewWorkout(other.id)}
                    />
                </RowCard>
            )}
        </>
    );
}
