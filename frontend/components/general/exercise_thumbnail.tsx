import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useMediaSource, useMemberState } from "@/state/hooks";
import { radius, useTheme } from "@/styles/theme";
import { Icon } from "./icon";

type Props = { exerciseId: string; width?: number };

/** The words beside it name the exercise. One that the catalogue lacks, or that has no picture, gets a dumbbell. */
export function ExerciseThumbnail({ exerciseId, width = 56 }: Props) {
    const { colors } = useTheme();
    const url = useMemberState(({ content }) => content.exercises.get(exerciseId)?.thumbnailUrl);
    const source = useMediaSource(url);
    const frame = [styles.frame, { width, height: width * 0.75 }];
    if (!url) {
        return (
            <View style={[frame, { backgroundColor: colors.tint }]}>
                <Icon name="dumbbell" size={width / 3} color="onTint" />
            </View>
        );
    }
    return (
        <Image
            accessible={false}
            accessibilityLabel=""
            // Thumbnails differ in shape, so each is shown whole on the colour of its own ground.
            contentFit="contain"
            source={source}
            style={[frame, { backgroundColor: colors.clip }]}
        />
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: "center", justifyContent: "center", borderRadius: radius.card },
});
