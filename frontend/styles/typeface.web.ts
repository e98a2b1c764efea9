import icons from "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Solid.ttf";
import inter from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { iconFontFamily } from "./theme";

/** Text is drawn in the system's face until Inter arrives. Icons have no stand-in, so they wait. */
export function loadTypeface(): void {
    document.fonts.add(new FontFace("Inter", `url(${inter})`, { weight: "100 900", display: "swap" }));
    document.fonts.add(new FontFace(iconFontFamily, `url(${icons})`, { display: "block" }));
}
