import { isDone } from "@fitness/core/training/completion";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/general/text";
import { Burst } from "./burst";

type Props = { workout: { title: string; completedItems: number; totalItems: number } };

export function WorkoutHeading({ workout }: Props) {
    const { t } = useTranslation("celebration");
    const { title, completedItems, totalItems } = workout;
    const done = isDone(workout);
    return (
        <>
            <Burst icon={done ? "check" : "bookmark"} quiet={!done} />
            <View>
                <Text variant="display" center>
                    {t(done ? "done" : "saved")}
                </Text>
                <Text variant="caption" center>
                    {completedItems < totalItems
                        ? t("someExercises", { title, completedItems, totalItems })
                        : title}
                </Text>
            </View>
        </>
    );
}
