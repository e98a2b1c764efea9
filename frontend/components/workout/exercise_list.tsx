import { countDone, isComplete, type ActiveItem } from "@fitness/core/player/active_item";
import type { ActiveWorkout } from "@fitness/core/player/active_workout";
import { useTranslation } from "react-i18next";
import { Row, Rows } from "@/components/general/row";
import { Text } from "@/components/general/text";
import { useWeightUnit } from "@/state/hooks";
import { setTargetText, setsText } from "./words";

type Props = { active: ActiveWorkout; onChoose: (position: number) => void };

export function ExerciseList({ active, onChoose }: Props) {
    const { t } = useTranslation("workout");
    const unit = useWeightUnit();

    function detailOf(item: ActiveItem): string {
        const planned = [item.sets > 1 && item.sets, setTargetText(item)].filter(Boolean).join(" × ");
        const done = item.efforts
            .slice(item.beforeSwap.length, item.setsDone)
            .filter(({ reps }) => reps !== 0);
        const hasFigures = done.some(({ reps, weightKg }) => reps ?? weightKg);
        const written = item.written?.exercise;
        return [
            item.block,
            hasFigures ? setsText(done, unit) : planned,
            written && written.id !== item.exercise.id && t("list.inPlaceOf", { name: written.name }),
        ]
            .filter(Boolean)
            .join(" · ");
    }

    return (
        <Rows>
            {active.items.map((item, position) => {
                const now = position === active.position && active.phase !== "review";
                const done = isComplete(item);
                const some =
                    countDone(item) > 0
                        ? t("list.some", { done: countDone(item), sets: item.sets })
                        : undefined;
                return (
                    <Row
                        key={position}
                        icon={
                            now
                                ? "circle-play"
                                : done
                                  ? "circle-check"
                                  : some
                                    ? "circle-half-stroke"
                                    : "circle"
                        }
                        iconColor={now ? "medal" : done || some ? "primary" : "hairline"}
                        label={item.exercise.name}
                        detail={detailOf(item)}
                        right={
                            <Text variant="strong">{now ? t("list.now") : done ? t("list.done") : some}</Text>
                        }
                        onPress={() => onChoose(position)}
                    />
                );
            })}
        </Rows>
    );
}
