import { create, remove, restore, update } from "@equine/domain/model/writes";
import { attachmentWrites, moveEntry } from "@equine/domain/records/entries";

/** Each person uploads one file, the first time that they need it. */
export async function fileOf({ phone, text }) {
  phone.fileUri ??= (await phone.caller.upload(Buffer.from("%PDF-1.4\n%%EOF\n"))).body.uri;
  return { fileUri: phone.fileUri, name: `${text.replace("text", "file")}.pdf`, fileType: "application/pdf" };
}

export async function writeNote(turn) {
  const horse = await turn.horse();
  const note = create("timelineEntry", { horseId: horse.id, text: turn.text });
  const files = turn.dice.oneIn(2) ? [await fileOf(turn)] : [];
  await turn.record(`writes "${turn.text}" on ${horse.name}${files[0] ? ", with a file" : ""}`, () => [
    note,
    ...attachmentWrites(note.payload, [], files),
  ]);
}

export async function addFile(turn) {
  const [note] = await turn.ofAnyHorse("timelineEntry");
  const file = await fileOf(turn);
  await turn.record(`adds a file to the note "${note.text}"`, () => attachmentWrites(note, [], [file]));
}

export async function editNote(turn) {
  const [note] = await turn.ofAnyHorse("timelineEntry");
  const patch = turn.dice.pick([{ text: turn.text }, { vetOnly: !note.vetOnly }]);
  await turn.save(`changes the note "${note.text}": ${JSON.stringify(patch)}`, () => [
    update("timelineEntry", note, patch),
  ]);
}

export async function moveNote(turn) {
  const [note] = await turn.ofAnyHorse("timelineEntry");
  const horse = await turn.horse(({ id }) => id !== note.horseId);
  await turn.save(`moves the note "${note.text}" to ${horse.name}`, (read) =>
    moveEntry(read, "timelineEntry", note, horse.id),
  );
}

export async function deleteNote(turn) {
  const [note] = await turn.ofAnyHorse("timelineEntry");
  await turn.save(`deletes the note "${note.text}"`, () => [remove("timelineEntry", note)]);
  await turn.perhapsUndo(() => [restore("timelineEntry", note)]);
}
