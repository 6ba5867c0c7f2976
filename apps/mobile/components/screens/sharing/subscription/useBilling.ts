import type { Billing } from "@equine/domain/sharing/subscription/billing";
import { simulatedBilling } from "@/api/simulatedBilling";
import { useClinic } from "@/context/clinic";

/** The one place that names an implementation. */
export const useBilling = (): Billing => simulatedBilling(useClinic().caller);
