// An emergency starts with only the horse's name, and its work is on nobody's account until the owner is found.
import { readSpanishTaxId } from "../common/fields";
import { sortBy, unique } from "../common/lists";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, update, type Write } from "../model/writes";
import { membersOf, type Stop } from "../schedule/stops";

/** The horses of finished stops that still have no owner. */
export async function ownerlessAt(read: Reader, stops: readonly Stop[]): Promise<Stored<"horse">[]> {
  const seen = stops.filter(({ status }) => status === "done").flatMap(membersOf);
  const horses = await Promise.all(unique(seen.map(({ horseId }) => horseId)).map((id) => read.get("horse", id)));
  return horses.flatMap((horse) => (horse && !horse.clientId && horse.status !== "sold" ? horse : []));
}

interface Signer {
  name: string;
  taxId: string | undefined;
}

/** Whoever last signed for the horse as its owner. A passport's number is no tax id, and is left out. */
export async function signedAsOwner(read: Reader, horseId: string): Promise<Signer | undefined> {
  const documents = sortBy(await read.list("document", horseGroup(horseId)), ({ at }) => at);
  const { signerName, signerTaxId = "" } = documents.findLast((each) => each.signerCapacity === "owner") ?? {};
  return signerName ? { name: signerName, taxId: readSpanishTaxId(signerTaxId) } : undefined;
}

/** A client with the signer's tax id is the same person. Otherwise they become a new one. */
export async function giveToSigner(read: Reader, horse: Stored<"horse">, signer: Signer): Promise<Write[]> {
  const known = (await read.list("client")).find(({ taxId }) => taxId && taxId === signer.taxId);
  if (known) return [update("horse", horse, { clientId: known.id })];
  const client = create("client", signer);
  return [client, update("horse", horse, { clientId: client.payload.id })];
}
