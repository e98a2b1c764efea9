import type { Operator } from "../domains/context";

export interface LegalPage {
    title: string;
    /** A heading, then its paragraphs. All of it is plain text. */
    sections: [heading: string, ...paragraphs: string[]][];
}

function contact({ name, address, email }: Operator): LegalPage["sections"][number] {
    return ["Contact", `${name}, ${address}`, email];
}

function terms(operator: Operator): LegalPage {
    return {
        title: "Terms of use",
        sections: [
            [
                "The service",
                `${operator.name} provides Women's Fitness. By making an account you agree to these terms. You must be 18 or older, and your account is for you alone.`,
            ],
            [
                "Your health",
                "Workouts, recipes and articles are general information, not medical advice. Ask a doctor before you start if you are pregnant, have recently given birth, are injured or have a medical condition. Stop if you feel pain, dizziness or unusual breathlessness.",
                "The starter workouts, recipes and articles were written by an AI model. Nutrition figures are estimates. Check the ingredients if you have an allergy.",
            ],
            [
                "Subscription and trial",
                "The app needs a subscription, which you buy from the App Store or Google Play at the price shown before you confirm. An account can have one free trial of 7 days, which then becomes a paid subscription.",
                "A subscription renews by itself unless you cancel it in the store at least 24 hours before the trial or the period ends. You keep access until then. Refunds are handled by the store.",
                "Without a subscription you can still read, export and delete your own history.",
            ],
            [
                "Your content",
                "What you enter and the photos you add stay yours. We store them only to provide the app. The app's own content is for your personal use.",
            ],
            [
                "Fair use",
                "Choose a nickname that offends and imitates no one. Don't falsify activity or interfere with the service. We may close an account that does. Points and badges have no money value.",
            ],
            [
                "Changes and your rights",
                "We may change the service and these terms, and this page shows the terms in force. Nothing here limits the rights that the law gives you as a consumer.",
            ],
            contact(operator),
        ],
    };
}

function privacy(operator: Operator): LegalPage {
    return {
        title: "Privacy policy",
        sections: [
            [
                "Who is responsible",
                `${operator.name} is responsible for the data that Women's Fitness holds about you.`,
            ],
            [
                "What we hold, and why",
                "To sign you in: your e-mail address, and the public key of any passkey that you add. We also write to that address once before a free trial becomes a paid subscription.",
                "To provide the app: your name, nickname, height, goals, time zone and settings, your schedule, workouts, points and saved recipes, and the measurements, notes and photos that you choose to add.",
                "To fit workouts to you, if you answer: your goal, such as rebuilding after a birth, your experience and equipment, and the movements that you leave out.",
                "To show your activity, if you allow it: daily totals of steps, distance and active calories from Apple Health or Health Connect. You can withdraw that permission in your phone's settings.",
                "To give you access: the state of your subscription and the store's identifiers for it. We never see your payment details.",
            ],
            [
                "Who sees it",
                "If you join the leaderboard, other members see your nickname, rank and points, and nothing else. Your photos are shown only to you. We remove their location and camera data.",
                "Our hosting and e-mail providers process data for us. If the app crashes or fails to sync your changes, a technical report with no e-mail address, photo or health data goes to Google's Firebase Crashlytics.",
                "We don't sell your data, and we don't use it for advertising.",
            ],
            [
                "How long we keep it",
                "Until you delete it or your account. It is gone from our backups within 30 days after that.",
                "Of a deleted account we keep only a one-way code made from its random id, so that your other phones know to erase what they hold.",
            ],
            [
                "Your choices",
                "In Profile you can correct your details, leave the leaderboard, export all your data and delete your account, with or without a subscription. You can also write to us about any of your rights, and complain to your data protection authority.",
            ],
            contact(operator),
        ],
    };
}

function deleteAccount(operator: Operator): LegalPage {
    return {
        title: "Delete your account",
        sections: [
            [
                "In the app",
                "Open Women's Fitness, go to Profile and choose Delete account. You don't need a subscription. You can export your data there first.",
            ],
            [
                "Without the app",
                `Write to ${operator.email} from the address that you sign in with, and ask us to delete your account. We will do so within 30 days.`,
            ],
            [
                "What is deleted",
                "Everything: your profile, schedule, workouts, activity, points, measurements, photos and saved recipes. You leave the leaderboard at once, and our backups within 30 days. This cannot be undone.",
            ],
            [
                "Your subscription",
                "Deleting your account does not cancel a subscription. Cancel it in the App Store or Google Play, or the store will go on charging you.",
            ],
            contact(operator),
        ],
    };
}

/** By the last part of their address. */
export const LEGAL_PAGES = { terms, privacy, "delete-account": deleteAccount };
