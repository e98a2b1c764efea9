import { zodResolver } from "@hookform/resolvers/zod";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Dimensions, Platform } from "react-native";
import { z } from "zod";
import { Button } from "@/components/general/button";
import { ChipGroup } from "@/components/general/chip_group";
import { DateField, TimeField } from "@/components/general/date_field";
import { FormTextField } from "@/components/general/form_text_field";
import { ProgressBar } from "@/components/general/progress_bar";
import { Ring } from "@/components/general/ring";
import { Segments } from "@/components/general/segments";
import { Select } from "@/components/general/select";
import { SwitchRow } from "@/components/general/switch_row";
import { renderInApp } from "../render_in_app";

const days = ["Mon", "Tue", "Wed"].map((label, value) => ({ label, value }));
const onChange = jest.fn();
const tap = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => onChange.mockClear());

test.each([{ busy: true }, { disabled: true }])("a button ignores taps when %j", async (state) => {
    await renderInApp(<Button label="Save" onPress={onChange} {...state} />);
    await userEvent.press(screen.getByRole("button", { name: "Save", disabled: true }));
    expect(onChange).not.toHaveBeenCalled();
});

test("several chips toggle, and come back in the order shown", async () => {
    await renderInApp(<ChipGroup multiple label="Days" options={days} value={[2]} onChange={onChange} />);
    expect(screen.getByRole("checkbox", { name: "Wed" })).toBeChecked();
    tap("checkbox", "Mon");
    tap("checkbox", "Wed");
    expect(onChange.mock.calls).toEqual([[[0, 2]], [[]]]);
});

test.each([
    [328, 44],
    [288, 69],
])("a week of chips in %i points is %i wide each", async (room, width) => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 1 } });
    const week = [..."MTWTFSS"].map((label, value) => ({ label, value }));
    await renderInApp(
        <ChipGroup multiple layout="fill" label="Days" options={week} value={[]} onChange={onChange} />,
    );
    fireEvent(screen.getByLabelText("Days"), "layout", { nativeEvent: { layout: { width: room } } });
    expect(screen.getByRole("checkbox", { name: "M" })).toHaveStyle({ width });
});

test("single chips and segments mark the choice and report the next", async () => {
    await renderInApp(
        <>
            <ChipGroup label="Day" options={days} value={0} onChange={onChange} />
            <Segments label="View" options={days} value={0} onChange={onChange} />
        </>,
    );
    expect(screen.getByRole("radio", { name: "Mon" })).toBeChecked();
    expect(screen.getByRole("tab", { name: "Mon" })).toBeSelected();
    tap("radio", "Tue");
    tap("tab", "Wed");
    expect(onChange.mock.calls).toEqual([[1], [2]]);
});

test("a switch row is one switch", async () => {
    await renderInApp(<SwitchRow label="Leaderboard" value onChange={onChange} />);
    fireEvent.press(screen.getByRole("switch", { checked: true }));
    expect(onChange.mock.calls).toEqual([[false]]);
});

test("a select reports the option's own value", async () => {
    await renderInApp(<Select label="Day" options={days} value={1} onChange={onChange} />);
    if (Platform.OS === "ios") tap("button", /Day/);
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "0");
    expect(onChange.mock.calls).toEqual([[0]]);
});

test.each([
    [DateField, "2020-01-06", "Mon 6 Jan 2020", new Date(2020, 1, 29, 23, 59), "2020-02-29"],
    [TimeField, "07:30", "07:30", new Date(2020, 1, 29, 18, 5), "18:05"],
])("a picker field speaks in local strings (%#)", async (Component, value, shown, picked, expected) => {
    await renderInApp(<Component label="Start" value={value} onChange={onChange} />);
    fireEvent.press(screen.getByText(shown));
    fireEvent(screen.getByTestId("date-time-picker"), "valueChange", {}, picked);
    expect(onChange.mock.calls).toEqual([[expected]]);
});

test("an open picker keeps its handlers when its screen redraws, since Android would reset it", async () => {
    function Form() {
        const [draws, setDraws] = useState(1);
        return (
            <>
                <TimeField label="Start" value="18:00" onChange={(time) => onChange(time, draws)} />
                <Button label="Redraw" onPress={() => setDraws(draws + 1)} />
            </>
        );
    }
    await renderInApp(<Form />);
    fireEvent.press(screen.getByText("Start"));
    const { onValueChange, onDismiss } = screen.getByTestId("date-time-picker").props;
    tap("button", "Redraw");
    expect(screen.getByTestId("date-time-picker").props).toMatchObject({ onValueChange, onDismiss });
    act(() => onValueChange({}, new Date(2027, 0, 6, 7, 30)));
    expect(onChange.mock.calls).toEqual([["07:30", 2]]);
});

test("a form field shows its error and keeps what was typed", async () => {
    const schema = z.object({ name: z.string().min(3, "Use 3 letters or more") });
    function Form() {
        const { control, handleSubmit } = useForm({
            resolver: zodResolver(schema),
            defaultValues: { name: "" },
        });
        return (
            <>
                <FormTextField control={control} name="name" label="Nickname" />
                <Button label="Save" onPress={handleSubmit(onChange)} />
            </>
        );
    }
    await renderInApp(<Form />);
    fireEvent.changeText(screen.getByLabelText("Nickname"), "Jo");
    tap("button", "Save");
    expect(await screen.findByText("Use 3 letters or more")).toBeTruthy();
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Jo");
    expect(onChange).not.toHaveBeenCalled();
});

test.each([
    [0.999, 99],
    [1.4, 100],
    [-1, 0],
    [NaN, 0],
])("progress of %d is announced as %d", async (progress, now) => {
    await renderInApp(
        <>
            <Ring label="Steps" progress={progress} />
            <ProgressBar label="Badge" progress={progress} />
        </>,
    );
    expect(screen.getAllByRole("progressbar", { value: { now } })).toHaveLength(2);
});
