import { showFailure } from "@/components/general/show_failure";
import { billing } from "@/state/billing";

export const openManage = () => void billing.openManage().catch(showFailure);
