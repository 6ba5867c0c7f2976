// A clinical note is the vet's to reword, so an erasure lists the notes that name the person and does not edit them.
import { fold } from "../common/search";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { type EntryEntity, idOfText, textOfEntry } from "../records/entries";

type Person = Partial<
  Pick<Stored<"client">, "name" | "phone" | "email" | "otherContacts" | "address" | "taxId" | "iban">
>;

const wordsOf = (text: string) =>
  fold(text)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
const digitsOf = (text: string) => text.replace(/(?<=\d)[ .-](?=\d)/g, "");

/** The card's own phone and email, and those in its free text of other contacts, as they are written. */
function contactsOf({ phone, email, otherContacts = "" }: Person) {
  const otherPhones = otherContacts.match(/\+?\d(?:[ .-]?\d){8,14}/g) ?? [];
  const otherEmails = otherContacts.match(/[^\s,;/<>()]+@[^\s,;/<>()]+/g) ?? [];
  return { phones: [...(phone ? [phone] : []), ...otherPhones], emails: [...(email ? [email] : []), ...otherEmails] };
}

/** Every value of a card that identifies its person. */
export function personalValuesOf(person: Person): string[] {
  const { name, otherContacts, address, taxId, iban } = person;
  const { phones, emails } = contactsOf(person);
  return [name, otherContacts, ...phones, ...emails, address, taxId, iban].filter((value) => value !== undefined);
}

/** Tells whether a text holds one of the person's details, or two neighbouring words of their name, in any case. */
export function namesAnyOf(people: readonly Person[]): (text: string) => boolean {
  const phrases = people.flatMap((person) => {
    const { name = "", address = "", taxId = "", iban = "" } = person;
    const words = wordsOf(name);
    const parts = words.filter((word) => word.length > 2);
    const pairs = parts.slice(1).map((word, at) => [parts[at]!, word]);
    return [words, ...pairs, ...[...contactsOf(person).emails, address, taxId, iban].map(wordsOf)].filter(
      (phrase) => phrase.length > 0,
    );
  });
  // The last nine digits are the number without its country's prefix.
  const phones = people.flatMap((person) => contactsOf(person).phones).map((phone) => digitsOf(phone).slice(-9));
  return (text) => {
    const spaced = ` ${wordsOf(text).join(" ")} `;
    return (
      phrases.some((phrase) => spaced.includes(` ${phrase.join(" ")} `)) ||
      phones.some((phone) => digitsOf(text).includes(phone))
    );
  };
}

/** The entries that an erasure listed and that nobody has reworded yet. */
export async function entriesStillNaming(read: Reader, clientId: string) {
  const found = [];
  for (const { entity, id, horseId, textId } of (await read.get("erasure", clientId))?.namedIn ?? []) {
    const entry = await read.get(entity as EntryEntity, id, horseGroup(horseId));
    const text = entry && textOfEntry(entry);
    if (text && idOfText(id, text) === textId)
      found.push({
        entity: entity as EntryEntity,
        id,
        horseId,
        text,
        horseName: (await read.get("horse", horseId))?.name,
      });
  }
  return found;
}
