import { billingFeature } from "@/components/screens/billing/feature";
import { directoryFeature } from "@/components/screens/directory/feature";
import { documentsFeature } from "@/components/screens/documents/feature";
import { historyFeature } from "@/components/screens/history/feature";
import { kitFeature } from "@/components/screens/kit/feature";
import { recordsFeature } from "@/components/screens/records/feature";
import { reproductionFeature } from "@/components/screens/reproduction/feature";
import { scheduleFeature } from "@/components/screens/schedule/feature";
import { sharingFeature } from "@/components/screens/sharing/feature";
import { transferFeature } from "@/components/screens/transfer/feature";
import { visitsFeature } from "@/components/screens/visits/feature";
import type { Feature } from "@/types/feature";

export const FEATURES: readonly Feature[] = [
  visitsFeature,
  scheduleFeature,
  directoryFeature,
  historyFeature,
  recordsFeature,
  kitFeature,
  billingFeature,
  documentsFeature,
  reproductionFeature,
  sharingFeature,
  transferFeature,
];
