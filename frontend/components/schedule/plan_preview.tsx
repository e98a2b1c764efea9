import type { Preview } from "@fitness/core/schedule/preview";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { Touchable } from "@/components/general/touchable";
import { spacing } from "@/styles/theme";
import { formatDate } from "@/util/format";

const SHOWN_AT_FIRST = 6;

export function PlanPreview({ preview, perWeek }: { preview: Preview; perWeek: number }) {
    const { t } = useTranslation("calendar");
    const [all, setAll] = useState(false);
    const { sessions, lastDate, weeks, stretches, spareDays, sharedDays } = preview;
    const shown = all ? sessions : sessions.slice(0, SHOWN_AT_FIRST);
    const notes = [
        stretches && t("plan.stretches", { perWeek, weeks }),
        spareDays > 0 && t("plan.spare", { perWeek, count: spareDays }),
        sharedDays > 0 && t("plan.shared", { count: sharedDays }),
    ].filter(Boolean);
    return (
        <View style={{ gap: spacing.xs }}>
            <Text variant="subheading" aria-live="polite">
                {t("plan.summary", { count: sessions.length, date: formatDate(lastDate, "short") })}
            </Text>
            {notes.length > 0 && <Banner message={notes.join(" ")} />}
            <Rows>
                {shown.map(({ date, title, sharesWith }) => (
                    <Row
                        key={date}
                        label={formatDate(date, "short")}
                        detail={
                            sharesWith.length > 0
                                ? t("plan.also", { titles: sharesWith.join(", ") })
                                : undefined
                        }
                        value={title}
                    />
                ))}
                {shown.length < sessions.length && (
                    <Touchable onPress={() => setAll(true)} style={{ justifyContent: "center" }}>
                        <Text variant="caption" color="primary">
                            {t("plan.more", { count: sessions.length - shown.length })}
                        </Text>
                    </Touchable>
                )}
            </Rows>
        </View>
    );
}
