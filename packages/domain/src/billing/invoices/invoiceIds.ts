import { refuse } from "../../common/refusal";
import { accountGroup } from "../../model/groups";
import type { Readers } from "../../model/rules";

/** A draft or a correction gives its id to the invoice that it becomes, so that id must be no client's invoice. */
export async function requireFreeInvoiceId({ read, server }: Readers, id: string, clientId: string): Promise<void> {
  const holder = server
    ? await server.findAnywhere("invoice", id)
    : await read.get("invoice", id, accountGroup(clientId));
  if (holder) refuse("already_exists");
}
