import type { Leaderboard } from "@fitness/core/contract/endpoints/leaderboard";
import type { Instant } from "@fitness/core/time/instants";
import { localDate, localTime } from "@fitness/core/time/zones";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/general/card";
import { EmptyState } from "@/components/general/empty_state";
import { Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useClock } from "@/state/clock";
import { useUser } from "@/state/hooks";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";
import { RankRow } from "./rank_row";

/** A copy kept offline can be of a week that is over. */
function WeekEnd({ endsAt }: { endsAt: Instant }) {
    const { t } = useTranslation("leaderboard");
    const { timezone } = useUser();
    const over = useClock((clock) => clock.now > endsAt);
    const date = formatDate(localDate(endsAt, timezone), "short");
    return t(over ? "ended" : "ends", { date, time: localTime(endsAt, timezone) });
}

export function Board({ items, me, endsAt }: Leaderboard) {
    const { t } = useTranslation("leaderboard");
    return (
        <>
            <Text variant="caption">{endsAt ? <WeekEnd endsAt={endsAt} /> : t("allTime")}</Text>
            {items.length === 0 ? (
                <EmptyState icon="ranking-star" title={t("empty")} message={t("emptyHelp")} />
            ) : (
                <Card style={{ paddingVertical: spacing.xs }}>
                    <Rows>
                        {items.map((row) => (
                            <RankRow
                                key={row.rank}
                                {...row}
                                hers={me.listed && row.rank === me.rank}
                                testID="rank"
                            />
                        ))}
                    </Rows>
                </Card>
            )}
        </>
    );
}
