import { CameraView, useCameraPermissions, type CameraType } from "expo-camera";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/general/banner";
import { Button, ButtonRow } from "@/components/general/button";
import { Icon } from "@/components/general/icon";
import { cropPhoto } from "@/services/photo_crop";
import { settingsAction } from "@/components/general/settings_action";
import { PhotoFrame } from "./photo_frame";

type Props = { uri?: string; onChange: (croppedUri: string) => void };
type Problem = "cameraDenied" | "libraryDenied" | "cameraFailed" | "unreadable";

/** Gets a picture from the camera or the library, asking for each on its first use, and shows it cropped. */
export function PhotoSource({ uri, onChange }: Props) {
    const { t } = useTranslation(["body", "common"]);
    const camera = useRef<CameraView>(null);
    const [, requestCamera] = useCameraPermissions({ get: false });
    const [mode, setMode] = useState<"still" | "starting" | "live">("still");
    const [facing, setFacing] = useState<CameraType>("back");
    const [busy, setBusy] = useState(false);
    const [problem, setProblem] = useState<Problem>();

    function showStill(reason?: Problem) {
        setMode("still");
        setProblem(reason);
    }

    async function take(getPicture: () => Promise<string | undefined>, ifItFails: Problem) {
        setBusy(true);
        try {
            const source = await getPicture();
            if (source) onChange(await cropPhoto(source));
            showStill();
        } catch {
            showStill(ifItFails);
        }
        setBusy(false);
    }

    async function openCamera() {
        if (!(await requestCamera()).granted) return showStill("cameraDenied");
        setProblem(undefined);
        setMode("starting");
    }

    async function openLibrary() {
        if (!(await requestMediaLibraryPermissionsAsync()).granted) return showStill("libraryDenied");
        // The picker's own crop is square on iOS, so it stays off.
        await take(
            async () => (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0]?.uri,
            "unreadable",
        );
    }

    const shoot = () => take(async () => (await camera.current?.takePictureAsync())?.uri, "cameraFailed");

    if (mode !== "still") {
        return (
            <>
                <View style={styles.finder}>
                    <PhotoFrame>
                        <CameraView
                            ref={camera}
                            facing={facing}
                            style={StyleSheet.absoluteFill}
                            onCameraReady={() => setMode((now) => (now === "starting" ? "live" : now))}
                            onMountError={() => showStill("cameraFailed")}
                        />
                    </PhotoFrame>
                </View>
                <Button
                    icon="camera"
                    label={t("photos.shoot")}
                    busy={busy}
                    disabled={mode !== "live"}
                    onPress={shoot}
                />
                <ButtonRow>
                    <Button
                        variant="outline"
                        label={t("photos.flip")}
                        onPress={() => setFacing(facing === "back" ? "front" : "back")}
                    />
                    <Button variant="outline" label={t("common:cancel")} onPress={() => showStill()} />
                </ButtonRow>
            </>
        );
    }
    return (
        <>
            <View style={styles.preview}>
                <PhotoFrame uri={uri} label={t("photos.preview")}>
                    <Icon name="person-dress" size={72} color="onTint" />
                </PhotoFrame>
            </View>
            {problem && (
                <Banner
                    tone="danger"
                    message={t(`photos.${problem}`)}
                    action={problem.endsWith("Denied") ? settingsAction() : undefined}
                />
            )}
            <ButtonRow>
                <Button
                    variant="outline"
                    icon="camera"
                    label={t("photos.camera")}
                    disabled={busy}
                    onPress={openCamera}
                />
                <Button
                    variant="outline"
                    icon="images"
                    label={t("photos.library")}
                    busy={busy}
                    onPress={openLibrary}
                />
            </ButtonRow>
        </>
    );
}

const styles = StyleSheet.create({
    finder: { width: "80%", alignSelf: "center" },
    preview: { width: "56%", alignSelf: "center" },
});
