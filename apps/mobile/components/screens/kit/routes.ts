import { KIT_USERS } from "@equine/domain/kit/choices";
import type { ReportKind } from "@equine/domain/kit/reports/report";
import { holdersOf, readersOf, writersOf } from "@/utils/access";
import { route } from "@/utils/route";
import type { BatchAction } from "./stock/BatchFormScreen";

const kitUsers = holdersOf(...KIT_USERS);

export const kitRoutes = {
  ScanMedicine: route<{ productId?: string }>(
    "kit/scan",
    async () => (await import("./stock/ScanScreen")).ScanScreen,
    kitUsers,
  ),
  Product: route<{ productId?: string; drug?: string }>(
    "kit/product",
    async () => (await import("./products/ProductScreen")).ProductScreen,
    kitUsers,
  ),
  ProductForm: route<{ productId: string; starter?: string; name?: string }>(
    "kit/product-form",
    async () => (await import("./products/ProductFormScreen")).ProductFormScreen,
    kitUsers,
  ),
  Batch: route<{ kitItemId: string }>(
    "kit/batches/:kitItemId",
    async () => (await import("./stock/BatchScreen")).BatchScreen,
    kitUsers,
  ),
  BatchForm: route<{ kitItemId: string; action: BatchAction }>(
    "kit/batches/:kitItemId/:action",
    async () => (await import("./stock/BatchFormScreen")).BatchFormScreen,
    kitUsers,
  ),
  KitReport: route<{ kind?: ReportKind; kitItemId?: string; from?: string }>(
    "kit/reports",
    async () => (await import("./reports/ReportScreen")).ReportScreen,
    kitUsers,
  ),
  GiveMedicine: route<{ horseId: string; kitItemId?: string; visitId?: string }>(
    "horses/:horseId/medicine",
    async () => (await import("./giving/GiveScreen")).GiveScreen,
    writersOf("treatment"),
  ),
  Treatment: route<{ horseId: string; treatmentId: string }>(
    "horses/:horseId/treatments/:treatmentId",
    async () => (await import("./giving/TreatmentScreen")).TreatmentScreen,
    writersOf("treatment"),
  ),
  TreatmentForm: route<{ horseId: string }>(
    "horses/:horseId/treatment",
    async () => (await import("./giving/OtherTreatmentScreen")).OtherTreatmentScreen,
    writersOf("treatment"),
  ),
  Prescriptions: route(
    "prescriptions",
    async () => (await import("./prescriptions/PrescriptionsScreen")).PrescriptionsScreen,
    kitUsers,
  ),
  Prescription: route<{ horseId: string; prescriptionId: string }>(
    "horses/:horseId/prescriptions/:prescriptionId",
    async () => (await import("./prescriptions/PrescriptionScreen")).PrescriptionScreen,
    readersOf("prescription"),
  ),
  PrescriptionForm: route<{ horseId: string; prescriptionId: string }>(
    "horses/:horseId/prescriptions/:prescriptionId/details",
    async () => (await import("./prescriptions/PrescriptionFormScreen")).PrescriptionFormScreen,
    writersOf("prescription"),
  ),
  Prescribe: route<{ horseId: string; prescriptionId?: string; index?: string }>(
    "horses/:horseId/prescribe",
    async () => (await import("./prescriptions/PrescribeScreen")).PrescribeScreen,
    writersOf("prescription"),
  ),
  Prescriber: route(
    "prescriber",
    async () => (await import("./prescriptions/PrescriberScreen")).PrescriberScreen,
    writersOf("prescriber"),
  ),
};
