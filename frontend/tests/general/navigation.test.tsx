import { Stack } from "expo-router";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { AppFrame } from "@/components/general/app_frame";
import { Banner } from "@/components/general/banner";
import { Screen, ScreenBanner } from "@/components/general/screen";

const routes = {
    _layout: () => (
        <AppFrame>
            <ScreenBanner value={<Banner message="Offline" />}>
                <Stack screenOptions={{ headerShown: false }} />
            </ScreenBanner>
        </AppFrame>
    ),
    index: () => <Screen title="Today" />,
    programs: () => <Screen title="Programs" banner={null} />,
    detail: () => <Screen title="Detail" back="/programs" />,
};

test("Back has somewhere to go on a screen opened by a link", () => {
    renderRouter(routes, { initialUrl: "/detail" });
    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    expect(screen).toHavePathname("/programs");
});

test.each([
    ["/", 1],
    ["/programs", 0],
])("%s shows the shared banner %i times", (initialUrl, times) => {
    renderRouter(routes, { initialUrl });
    expect(screen.queryAllByText("Offline")).toHaveLength(times);
});
