import { showFailure } from "@/components/general/show_failure";
import { billing } from "@/services/billing";

export const openManage = () => void billing.openManage().catch(showFailure);
