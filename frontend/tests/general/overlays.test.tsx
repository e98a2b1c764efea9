import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { Sheet } from "@/components/general/sheet";
import { Text } from "@/components/general/text";
import { toast } from "@/components/general/toast";
import { renderInApp } from "../render_in_app";

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const pass = (ms) => act(async () => jest.advanceTimersByTime(ms));
const layers = () => screen.UNSAFE_queryAllByType(Platform.OS === "ios" ? FullWindowOverlay : Modal);
/** Android's back button, or VoiceOver's scrub. */
function goBack() {
    const top = layers().at(-1);
    if (Platform.OS === "android") fireEvent(top, "requestClose");
    else fireEvent(top.findAll(({ props }) => props.onAccessibilityEscape)[0], "accessibilityEscape");
}
const choices = [
    { label: "Replace", value: "replace" },
    { label: "Keep both", value: 0 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("ask", () => {
    test("questions wait their turn, and each gets its own answer", async () => {
        await renderInApp(<Text>Home</Text>);
        let answers;
        act(() => {
            answers = Promise.all(["First?", "Second?", "Third?"].map((title) => ask({ title, choices })));
        });
        expect(screen.queryByText("Second?")).toBeNull();
        press("Keep both");
        press("Cancel");
        goBack();
        expect(await answers).toEqual([0, undefined, undefined]);
        expect(screen.queryByText("Third?")).toBeNull();
    });
});

describe("toast", () => {
    test("its action runs and takes it away", async () => {
        const undo = jest.fn();
        await renderInApp(<Text>Home</Text>);
        act(() => toast("Moved", { action: { label: "Undo", onPress: undo } }));
        await pass(500);
        press("Undo");
        expect(undo).toHaveBeenCalledTimes(1);
        expect(screen.queryByText("Moved")).toBeNull();
    });

    test("a newer one replaces it and gets its full time", async () => {
        await renderInApp(<Text>Home</Text>);
        act(() => toast("Saved"));
        await pass(3000);
        act(() => toast("Deleted"));
        await pass(3000);
        expect(screen.queryByText("Saved")).toBeNull();
        expect(screen.getByText("Deleted")).toBeTruthy();
        await pass(1500);
        expect(screen.queryByText("Deleted")).toBeNull();
    });
});

describe("Sheet", () => {
    function Example({ guarded = false }) {
        const [open, setOpen] = useState(false);
        async function leave() {
            if (!guarded || (await ask({ title: "Discard?", choices: [{ label: "Discard", value: true }] })))
                setOpen(false);
        }
        return (
            <>
                <Button label="Open" onPress={() => setOpen(true)} />
                <Sheet
                    open={open}
                    onClose={leave}
                    title="Your week"
                    footer={<Button label="Save" onPress={() => setOpen(false)} />}
                >
                    <Text>Twelve sessions</Text>
                </Sheet>
            </>
        );
    }

    test.each([
        ["its footer", () => press("Save")],
        ["the close button", () => press("Close")],
        ["the system's way back", goBack],
    ])("opens, and closes by %s", async (_way, close) => {
        await renderInApp(<Example />);
        expect(screen.queryByText("Twelve sessions")).toBeNull();
        press("Open");
        expect(screen.getByText("Twelve sessions")).toBeTruthy();
        close();
        await pass(500);
        expect(screen.queryByText("Twelve sessions")).toBeNull();
    });

    test("stays while its owner asks, and the question is a layer of its own", async () => {
        await renderInApp(<Example guarded />);
        press("Open");
        press("Close");
        const holdsQuestion = (layer) => layer.findAllByProps({ children: "Discard?" }).length > 0;
        expect(layers().map(holdsQuestion)).toEqual([false, true]);
        press("Cancel");
        await pass(500);
        expect(screen.getByText("Twelve sessions")).toBeTruthy();
    });

    test("leaves no layer behind when a question over it closes it", async () => {
        await renderInApp(<Example guarded />);
        press("Open");
        press("Close");
        press("Discard");
        await pass(0);
        await pass(500);
        expect(layers()).toHaveLength(0);
    });
});

if (Platform.OS === "ios") {
    describe("on an iPhone", () => {
        test("a question over a sheet in a sheet presents no Modal", async () => {
            await renderInApp(
                <Sheet open onClose={() => {}} title="Outer">
                    <Sheet open onClose={() => {}} title="Inner">
                        <Button label="End" onPress={() => void ask({ title: "End it?", choices })} />
                    </Sheet>
                </Sheet>,
            );
            press("End");
            expect(layers()).toHaveLength(3);
            expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
            press("Cancel");
        });

        test("a question puts the keyboard away", async () => {
            await renderInApp(<Text>Home</Text>);
            const dismiss = jest.spyOn(Keyboard, "dismiss");
            act(() => void ask({ title: "Discard?", choices }));
            expect(dismiss).toHaveBeenCalled();
            press("Cancel");
        });
    });
}
