import moment from "moment";
import { useTranslation } from "react-i18next";
import { Field } from "./field";
import { Icon } from "./icon";
import { PickerRow } from "./picker_row";
import { VALUE_FORMAT } from "./picker_value";

type Props = { label: string; value: string; onChange: (value: string) => void; error?: string };

/** Values are "YYYY-MM-DD". A browser lets a date be typed past `min` and `max`, so check it too. */
export function DateField({ error, ...props }: Props & { min?: string; max?: string }) {
    const { t } = useTranslation();
    const date = moment(props.value, VALUE_FORMAT.date);
    const shown = date.format(
        t(date.isSame(moment(), "year") ? "pickerFormat.date" : "pickerFormat.dateWithYear"),
    );
    return (
        <Field error={error}>
            <PickerRow mode="date" shown={shown} icon={<Icon name="calendar" />} {...props} />
        </Field>
    );
}

/** Values are "HH:mm". */
export function TimeField({ error, ...props }: Props) {
    const { t } = useTranslation();
    const shown = moment(props.value, VALUE_FORMAT.time).format(t("pickerFormat.time"));
    return (
        <Field error={error}>
            <PickerRow mode="time" shown={shown} icon={<Icon name="clock" />} {...props} />
        </Field>
    );
}
