import { createContext, use, type ComponentType, type Ref } from "react";
import { StyleSheet, TextInput as NativeInput, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";
import { radius, sizes, useTheme } from "@/styles/theme";
import { Field } from "./field";

/** A sheet swaps in the input that lifts it above the keyboard. */
export const InputComponentContext = createContext<ComponentType<TextInputProps>>(NativeInput);

const KEYPADS = {
    text: {},
    number: { inputMode: "numeric" },
    decimal: { inputMode: "decimal" },
    email: { inputMode: "email", autoComplete: "email", autoCapitalize: "none", autoCorrect: false },
    code: { inputMode: "numeric", autoComplete: "one-time-code" },
    search: { inputMode: "search", returnKeyType: "search", autoCapitalize: "none", autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = Pick<
    TextInputProps,
    | "placeholder"
    | "multiline"
    | "numberOfLines"
    | "maxLength"
    | "autoFocus"
    | "autoCapitalize"
    | "autoComplete"
    | "autoCorrect"
    | "editable"
    | "returnKeyType"
    | "onSubmitEditing"
    | "onBlur"
    | "onFocus"
    | "testID"
> & {
    label: string;
    hideLabel?: boolean;
    value: string;
    onChangeText: (text: string) => void;
    keypad?: keyof typeof KEYPADS;
    hint?: string;
    error?: string;
    ref?: Ref<NativeInput>;
};

export function TextField({ label, hideLabel, keypad = "text", hint, error, ...input }: TextFieldProps) {
    const { colors } = useTheme();
    const Input = use(InputComponentContext);
    return (
        <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
            <TextInput
                mode="outlined"
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error ?? hint}
                error={Boolean(error)}
                style={[{ backgroundColor: colors.card }, input.multiline ? styles.lines : styles.line]}
                contentStyle={input.multiline && styles.paragraph}
                outlineStyle={styles.outline}
                render={(props) => <Input {...props} />}
                {...KEYPADS[keypad]}
                {...input}
            />
        </Field>
    );
}

const styles = StyleSheet.create({
    line: { height: sizes.control },
    lines: { minHeight: 2 * sizes.control },
    paragraph: { paddingTop: 12, paddingBottom: 12 },
    outline: { borderRadius: radius.card },
});
