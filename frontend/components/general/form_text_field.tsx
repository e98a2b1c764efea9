import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./text_field";

type Props<Values extends FieldValues, Output> = Omit<TextFieldProps, "value" | "onChangeText" | "ref"> & {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
};

/** A TextField bound to react-hook-form. The form holds the text as typed; its schema converts it. */
export function FormTextField<Values extends FieldValues, Output = Values>({
    control,
    name,
    error,
    ...rest
}: Props<Values, Output>) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={String(value ?? "")}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error ?? fieldState.error?.message}
            {...rest}
        />
    );
}
