import { useTranslation } from "react-i18next";
import { Segments } from "@/components/general/segments";
import { openPrograms } from "@/components/programs/links";
import { useHasAccess } from "@/state/hooks";

const VIEWS = ["month", "year", "programs"] as const;

type Props = {
    value: (typeof VIEWS)[number];
    /** The month has no `view`. Programs has a route of its own, which the gate locks. */
    onCalendar: (place: { view?: "year" }) => void;
};

export function TrainSegments({ value, onCalendar }: Props) {
    const { t } = useTranslation("calendar");
    const hasAccess = useHasAccess();
    return (
        <Segments
            label={t("views.label")}
            options={VIEWS.filter((view) => hasAccess || view !== "programs").map((view) => ({
                value: view,
                label: t(`views.${view}`),
            }))}
            value={value}
            onChange={(view) =>
                view === "programs"
                    ? openPrograms()
                    : onCalendar({ view: view === "year" ? view : undefined })
            }
        />
    );
}
