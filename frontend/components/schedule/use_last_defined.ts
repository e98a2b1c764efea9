import { useState } from "react";

/** The value or, once that is gone, the last one, so that a sheet keeps its content while it slides away. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
    const [last, setLast] = useState(value);
    if (value !== undefined && value !== last) setLast(value);
    return value ?? last;
}
