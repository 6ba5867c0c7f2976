import { sortBy } from "@equine/domain/common/lists";
import { addDays, wallClock } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { createOrUpdate } from "@equine/domain/model/writes";
import { ORDER_STATES } from "@equine/domain/reproduction/details";
import { stallionValues } from "@equine/domain/reproduction/entries/breedingEntry";
import { readMoment } from "@equine/domain/reproduction/entries/parseBreedingForm";
import { semenOrdersOfMare } from "@equine/domain/reproduction/queries";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useWords } from "@/hooks/useWords";
import { StallionFields } from "../entries/StallionFields";

interface SemenOrderFormProps {
  horseId: string;
  order?: Stored<"semenOrder">;
  /** The order itself, or the mare's last one, whose stallion and centre a new one repeats. */
  model?: Stored<"semenOrder">;
}

const SemenOrderForm = ({ horseId, order, model }: SemenOrderFormProps) => {
  const words = useWords();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const mare = useRecords((read) => read.get("horse", horseId), [horseId]);
  const form = useRecordForm({
    draft: `semenOrder/${order?.id ?? horseId}`,
    initial: {
      status: order?.status ?? "to_order",
      ...stallionValues(model),
      semenCentre: model?.semenCentre ?? "",
      ...(order ? wallClock(order.orderBy, timeZone) : { day: today, time: "10:00" }),
      arrivesOn: order?.arrivesOn ?? addDays(today, 1),
    },
    act: ({ day, time, ...values }) => [
      createOrUpdate("semenOrder", order, { ...values, horseId, orderBy: readMoment({ day, time }, timeZone) }),
    ],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.entity("semenOrder")} subtitle={mare?.name}>
      <ChoiceField form={form} name="status" options={ORDER_STATES} />
      <StallionFields form={form} />
      <TextField form={form} name="semenCentre" kind="name" />
      <DayField form={form} name="day" label={words.field("orderBy")} shortcuts={[0, 1]} />
      <TimeField form={form} name="time" />
      <DayField form={form} name="arrivesOn" shortcuts={[0, 1]} />
    </FormScreen>
  );
};

export const SemenOrderFormScreen = ({ horseId, orderId }: { horseId: string; orderId?: string }) => {
  const orders = useRecords((read) => semenOrdersOfMare(read, horseId), [horseId]);
  const order = orders?.find(({ id }) => id === orderId);
  if (!orders || (orderId && !order)) return <Missing loaded={orders} />;
  const model = order ?? sortBy(orders, ({ arrivesOn }) => arrivesOn).at(-1);
  return <SemenOrderForm horseId={horseId} order={order} model={model} />;
};
