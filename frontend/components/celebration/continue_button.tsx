import { SETTLE_MS } from "@fitness/core/player/reducer";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/general/button";

/** It appears where Finish was, so it waits out the second half of a double tap. */
export function ContinueButton({ onPress }: { onPress: () => void }) {
    const { t } = useTranslation();
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSettled(true), SETTLE_MS);
        return () => clearTimeout(timer);
    }, []);
    return (
        <View pointerEvents={settled ? "auto" : "none"}>
            <Button label={t("continue")} onPress={onPress} />
        </View>
    );
}
