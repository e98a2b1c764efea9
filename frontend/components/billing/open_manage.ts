import { billing } from "@/services/billing";
import { showFailure } from "@/util/failure";

export const openManage = () => void billing.openManage().catch(showFailure);
