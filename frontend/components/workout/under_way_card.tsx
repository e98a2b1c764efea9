import { countsOf, itemAt, type Play } from "@fitness/core/player/play";
import { localDate } from "@fitness/core/time/zones";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { Text } from "@/components/general/text";
import { formatDate } from "@/util/format";

type Props = { play: Play; idle: boolean; children: ReactNode };

export function UnderWayCard({ play, idle, children }: Props) {
    const { t } = useTranslation("workout");
    const { exercise, sets } = itemAt(play);
    const date = formatDate(localDate(play.startedAt, play.timezone), "long");
    const place = t(sets > 1 ? "underWay.atSet" : "underWay.at", {
        name: exercise.name,
        set: play.set + 1,
        sets,
    });
    return (
        <Card>
            <Text variant="caption">{idle ? t("underWay.leftOn", { date }) : t("underWay.title")}</Text>
            <Text variant="heading">{play.title}</Text>
            <Text variant="caption">
                {t("doneCount", countsOf(play))}
                {idle || play.phase === "review" ? "" : ` · ${place}`}
            </Text>
            {children}
        </Card>
    );
}
