import { Initials } from "@/components/commons/Initials";
import type { Column } from "@/components/commons/table/columns";
import { pastelOf } from "@/utils/pastel";

export const ClientInitials = ({ clientId, name }: { clientId: string; name: string }) => (
  <Initials name={name} tint={pastelOf(clientId)} />
);

export const clientColumn = <T extends { clientId: string }>(title: string, nameOf: (row: T) => string): Column<T> => ({
  title,
  share: 2.2,
  start: (row) => <ClientInitials clientId={row.clientId} name={nameOf(row)} />,
  cell: nameOf,
  sortKey: nameOf,
});
