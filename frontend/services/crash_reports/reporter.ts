import { getApps } from "@react-native-firebase/app";
import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";
import { reportOf, type CrashReporter } from "./report";

/** A build without Firebase's files has no app, and reports nothing. */
const isSetUp = () => getApps().length > 0;

export const reporter: CrashReporter = {
    start() {
        if (!isSetUp() || __DEV__) return;
        // This installs Crashlytics's own handler, which would send each error's message. Ours goes in front.
        getCrashlytics();
        const next = ErrorUtils.getGlobalHandler();
        ErrorUtils.setGlobalHandler((error, fatal) => next(reportOf(error, "uncaught"), fatal));
    },
    send(report) {
        if (isSetUp() && !__DEV__) recordError(getCrashlytics(), report);
    },
};
