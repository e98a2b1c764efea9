import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { ExerciseList } from "@/components/record/exercise_list";

export default function Exercises() {
    const { t } = useTranslation("record");
    return (
        <Screen
            back="/progress"
            title={t("exercises.title")}
            subtitle={t("exercises.subtitle")}
            scroll={false}
        >
            <ExerciseList />
        </Screen>
    );
}
