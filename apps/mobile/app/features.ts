import { billingFeature } from "@/components/screens/billing/feature";
import { documentsFeature } from "@/components/screens/documents/feature";
import { kitFeature } from "@/components/screens/kit/feature";
import { recordsFeature } from "@/components/screens/records/feature";
import { reproductionFeature } from "@/components/screens/reproduction/feature";
import { scheduleFeature } from "@/components/screens/schedule/feature";
import { sharingFeature } from "@/components/screens/sharing/feature";
import { transferFeature } from "@/components/screens/transfer/feature";
import type { Feature } from "@/types/feature";

export const FEATURES: readonly Feature[] = [
  scheduleFeature,
  recordsFeature,
  kitFeature,
  billingFeature,
  documentsFeature,
  reproductionFeature,
  sharingFeature,
  transferFeature,
];
