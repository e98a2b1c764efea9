import { renderAsync } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { AppFrame } from "@/components/general/app_frame";

/** Renders a component with the app's themes and the hosts of `ask` and `toast`. */
export function renderInApp(element: ReactElement) {
    return renderAsync(element, { wrapper: AppFrame });
}
