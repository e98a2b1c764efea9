export type ButtonVariant = "primary" | "outline" | "text" | "danger";
