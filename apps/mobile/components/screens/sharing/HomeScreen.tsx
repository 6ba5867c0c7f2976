import { billsIn } from "@equine/domain/billing/bills";
import { sortBy } from "@equine/domain/common/lists";
import { fold } from "@equine/domain/common/search";
import { accountGroup } from "@equine/domain/model/groups";
import { EmptyState } from "@/components/commons/EmptyState";
import { Heading } from "@/components/commons/Heading";
import { SectionScreen } from "@/components/commons/SectionScreen";
import { useClinic } from "@/context/clinic";
import { useGreeting } from "@/hooks/useGreeting";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { BillRow } from "../billing/BillRow";
import { HorseCard } from "../records/HorseCard";
import { useRings } from "../records/useRings";

const TEXTS = {
  horses: ["Tus caballos", "Your horses"],
  none: [
    "La clínica aún no ha compartido ningún caballo contigo. Pídeselo a tu veterinario.",
    "The clinic has not shared any horse with you yet. Ask your vet.",
  ],
  invoices: ["Tus facturas", "Your invoices"],
} as const;

/** Where owners, grooms and riders start. */
export const HomeScreen = () => {
  const t = useTexts(TEXTS);
  const { clientId } = useClinic().viewer;
  const ringOf = useRings();
  const horses = useRecords(async (read) => sortBy(await read.list("horse"), ({ name }) => fold(name)));
  const bills = useRecords(async (read) => (clientId ? billsIn(read, accountGroup(clientId)) : []), [clientId]) ?? [];
  return (
    <SectionScreen title={useGreeting()}>
      <Heading title={t("horses")} />
      {horses?.length === 0 && <EmptyState hint={t("none")} />}
      {horses?.map((horse) => (
        <HorseCard key={horse.id} horse={horse} ring={ringOf(horse)} />
      ))}
      {bills.length > 0 && <Heading title={t("invoices")} />}
      {bills.map((bill) => (
        <BillRow key={bill.id} bill={bill} />
      ))}
    </SectionScreen>
  );
};
