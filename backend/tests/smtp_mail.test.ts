import { expect, test } from "vitest";
import { smtpTransport } from "../services/smtp_mail";

// A transport connects only when it sends.
const requiresTls = (url) => smtpTransport(url, "app@example.com").transporter.options.requireTLS;

test.each([
    "smtp://user:password@mail.example.com:587",
    "smtp://mail.example.com?requireTLS=false&ignoreTLS=true",
    "smtp://127.0.0.1.example.com",
    "smtp://localhost@mail.example.com",
    "smtp://localhost:587?requireTLS=true",
])("%s requires TLS", (url) => {
    expect(requiresTls(url)).toBe(true);
});

test.each(["smtp://localhost:25", "smtp://127.0.0.1:25", "smtp://[::1]:25"])("%s needs no TLS", (url) => {
    expect(requiresTls(url)).toBe(false);
});
