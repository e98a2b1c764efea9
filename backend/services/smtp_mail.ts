import { Refusal } from "@fitness/core/refusal";
import { createTransport } from "nodemailer";
import type { Mail } from "./mail";

// She is waiting on the sign-in screen, and nodemailer's own limits are minutes.
const TIMEOUTS = {
    dnsTimeout: 5_000,
    connectionTimeout: 5_000,
    greetingTimeout: 5_000,
    socketTimeout: 10_000,
};

function refusalOf(error: { command?: string; responseCode?: number }): Refusal {
    const refusal =
        error.command === "RCPT TO" && (error.responseCode ?? 0) >= 500
            ? new Refusal(422, "undeliverable", "We can't send mail to that address. Please check it.")
            : new Refusal(503, "mail_unavailable", "We couldn't send the e-mail. Please try again shortly.");
    return Object.assign(refusal, { cause: error });
}

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

/** Codes and the password never leave this machine in the clear, whatever the URL's options say. */
export function smtpTransport(url: string, from: string) {
    const requireTLS = !LOOPBACK.test(new URL(url).hostname);
    return createTransport({ url, requireTLS, ...TIMEOUTS }, { from });
}

export function smtpMail(url: string, from: string): Mail {
    const transport = smtpTransport(url, from);
    return {
        async send({ to, subject, text }) {
            await transport.sendMail({ to: { name: "", address: to }, subject, text }).catch((error) => {
                throw refusalOf(error);
            });
        },
    };
}
