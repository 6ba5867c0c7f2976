import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import { addDays } from "../common/time";
import { searchableText } from "../describing/searchableText";
import { horsesOwnedBy, payersOn } from "../directory/ownership";
import { historyEntries } from "../history/printedHistory";
import { timelineOf } from "../history/timeline";
import { horseGroup, UNBILLED } from "../model/groups";
import { create, remove, update } from "../model/writes";
import { outOfRange } from "./alerts";
import { chartOf, dentalSessions, findingWrites, teethGoneBefore } from "./dental/dental";
import { cycled, kindOfTooth, QUADRANTS, teethOf } from "./dental/teeth";
import { moveEntry, partsOf } from "./entries";
import { billBuyer } from "./examinations/prePurchase";
import { typeOfFile } from "./fileKinds";
import { measuredValues, rangesOf, readLabValue, setRange, trendOf } from "./lab/lab";

async function stable() {
  const practice = new Practice();
  const clients = [];
  for (const name of ["Marta", "Ana", "Pablo"]) clients.push((await practice.add("client", { name })).id);
  const horse = await practice.add("horse", { name: "Faraón", clientId: clients[0] });
  return { practice, clients, horse, horseId: horse.id };
}
const service = { name: "Consulta", unitPrice: "100", vatRate: "0.21" };

describe("lab", () => {
  test.each([
    ["12", undefined],
    ["6", undefined],
    ["12,01", "high"],
    ["5.9", "low"],
    ["> 12", "high"],
    ["<6", "low"],
    ["<12", undefined],
  ])("%s against 6–12 is %s", (typed, side) =>
    expect(outOfRange({ ...readLabValue(typed), low: 6, high: 12 })).toBe(side),
  );

  test("each value that is not a number is named", () => {
    const problems = ["values.hct", "values.wbc"].map((field) => ({ code: "invalid_lab_value", field }));
    const typed = { wbc: "alto", hct: "<", hgb: "12" };
    expect(() => measuredValues(rangesOf("cbc", []), typed)).toThrow(expect.objectContaining({ problems }));
  });

  test("a result keeps the range that it was judged by, and a trend joins spellings but not units", async () => {
    const { practice, horseId } = await stable();
    const result = await practice.add("labResult", {
      horseId,
      panel: "saa",
      values: measuredValues(rangesOf("saa", []), { saa: "<5" }),
    });
    const range = { analyte: "saa", unit: "mg/L", low: "", high: "10,5" };
    await practice.save(setRange(practice, practice.clinicId, range));
    const own = await practice.list("labRange");
    expect([rangesOf("saa", own)[0].high, rangesOf("saa", own, result)[0].high]).toEqual([10.5, 20]);
    expect(await outcomeOf(practice.save(setRange(practice, practice.clinicId, { ...range, low: "11" })))).toBe(
      "range_inverted",
    );
    const others = ["mg/L", "g/L"].map((unit) => ({
      at: "2027-05",
      values: [{ analyte: "Serum amyloid A", value: 90, unit }],
    }));
    expect(trendOf([...others, result], result.values[0]).map(({ value }) => value)).toEqual([5, 90]);
  });

  test("closing an alert records who did, and correcting its values opens it again", async () => {
    const { practice, horseId } = await stable();
    const values = (wbc) => measuredValues(rangesOf("cbc", []), { wbc });
    const result = await practice.add("labResult", { horseId, panel: "cbc", values: values("14") });
    await practice.save([update("labResult", result, { closedAt: practice.now })]);
    expect((await practice.findAnywhere("labResult", result.id)).closedBy).toBe(practice.viewer.userId);
    await practice.save([update("labResult", result, { values: values("24") })]);
    expect(await practice.findAnywhere("labResult", result.id)).not.toHaveProperty("closedAt");
    expect(searchableText((await timelineOf(practice, horseId, "Europe/Madrid"))[0], "es")).toContain("Leucocitos");
  });
});

describe("teeth", () => {
  const teeth = QUADRANTS.flatMap(teethOf);

  test("there are 40 teeth and 4 wolf-tooth slots, and tapping any of them comes back to what it had", () => {
    expect([teeth.length, teeth.filter((tooth) => kindOfTooth(tooth) === "wolf").length]).toEqual([44, 4]);
    for (const tooth of teeth) {
      let findings = cycled(tooth, ["worn"]);
      for (let taps = 0; findings.length === 2 && taps < 10; taps++) findings = cycled(tooth, findings);
      expect(findings).toEqual(["worn"]);
    }
  });

  test("each examination is kept, and a missing tooth carries forward only", async () => {
    const { practice, horseId } = await stable();
    const examine = async (at, chart) => {
      const exam = await practice.add("dentalExam", { horseId, at });
      await practice.save(findingWrites(exam, [], chart));
      return exam;
    };
    const first = await examine("2026-01-01T10:00:00Z", { 105: { findings: ["extracted"], note: "" } });
    const second = await examine("2027-01-01T10:00:00Z", { 106: { findings: ["hook", "caries"], note: "4 mm" } });
    const edited = { 106: { findings: ["caries"], note: "4 mm" }, 301: { findings: [], note: "Vigilar" } };
    await practice.save(findingWrites(second, await partsOf(practice, "dentalFinding", second), edited));
    const sessions = await dentalSessions(practice, horseId, "Europe/Madrid");
    expect(chartOf(sessions[0].findings)).toEqual({ ...edited, 301: { findings: ["otherFinding"], note: "Vigilar" } });
    expect([first, second].map(({ at }) => teethGoneBefore(sessions, at))).toEqual([[], [105]]);
    expect(await outcomeOf(practice.add("dentalFinding", { horseId, tooth: 112, finding: "hook" }))).toBe(
      "invalid_tooth",
    );
  });
});

describe("entries", () => {
  test("an edited note keeps its earlier text, which follows it to another horse and into privacy", async () => {
    const { practice, horseId } = await stable();
    const other = await practice.add("horse", { name: "Duquesa" });
    const note = await practice.add("timelineEntry", { horseId, text: "Cojera AI" });
    await practice.add("attachment", {
      horseId,
      entryId: note.id,
      name: "a.png",
      fileType: "image/png",
      fileUri: `/media/${note.id}`,
    });
    await practice.save([update("timelineEntry", note, { text: "Cojera AD", vetOnly: true })]);
    await practice.save(moveEntry(practice, "timelineEntry", note, other.id));
    expect(await practice.list("textRevision", horseGroup(other.id))).toMatchObject([
      { text: "Cojera AI", vetOnly: true },
    ]);
    expect(await practice.list("attachment", horseGroup(other.id))).toMatchObject([{ vetOnly: true }]);
    expect(await timelineOf(practice, horseId, "Europe/Madrid")).toEqual([]);
  });

  test("a moved service is charged to the other horse's owner", async () => {
    const { practice, clients, horseId } = await stable();
    const other = await practice.add("horse", { name: "Duquesa", clientId: clients[1] });
    const line = await practice.add("serviceLine", { horseId, ...service });
    await practice.save(moveEntry(practice, "serviceLine", line, other.id));
    expect(await practice.list("charge", UNBILLED)).toMatchObject([{ clientId: clients[1], horseId: other.id }]);
  });

  test("a mare's printed history has her vital signs and breeding, and the stallion's has none of hers", async () => {
    const { practice, horseId: stallionId } = await stable();
    const { id: mareId } = await practice.add("horse", { name: "Duquesa", sex: "mare" });
    await practice.add("vitalSigns", { horseId: mareId, heartRate: 60, at: "2027-04-01T08:00:00.000Z" });
    await practice.add("timelineEntry", { horseId: mareId, text: "Reservada", vetOnly: true });
    await practice.add("reproEvent", { mareId, stallionId, kind: "insemination", result: "Sin incidencias" });
    const history = (horseId) => historyEntries(practice, horseId, "Europe/Madrid", "es");
    expect((await history(mareId)).map(({ lines }) => lines.join(" "))).toEqual([
      "Constantes FC 60 ▲",
      expect.stringMatching(/^Inseminación .*Sin incidencias$/),
    ]);
    expect(await history(stallionId)).toEqual([]);
  });

  test("a file is judged by its content", async () => {
    expect(typeOfFile(new TextEncoder().encode("%PDF-1.7"))).toBe("application/pdf");
    expect(await outcomeOf(() => typeOfFile(new TextEncoder().encode("<svg>")))).toBe("unsupported_file");
  });
});

describe("a pre-purchase examination", () => {
  async function examined() {
    const { practice, clients, horse, horseId } = await stable();
    const other = await practice.add("horse", { name: "Duquesa", clientId: clients[1] });
    const exam = await practice.add("examination", { horseId, kind: "prePurchaseExam", clientId: clients[2] });
    await practice.save([await billBuyer(practice, horse, { ...exam, unitPrice: "250" }, "es")]);
    const [line] = await practice.list("serviceLine", horseGroup(horseId));
    return { practice, clients, other, exam, line, charges: () => practice.list("charge", UNBILLED) };
  }

  test.each(["examination", "serviceLine"])("moving its %s moves both, and the buyer still pays", async (entity) => {
    const { practice, clients, other, exam, line, charges } = await examined();
    await practice.save(moveEntry(practice, entity, entity === "examination" ? exam : line, other.id));
    expect(await charges()).toMatchObject([{ horseId: other.id, clientId: clients[2], net: "250.00" }]);
    expect(await timelineOf(practice, exam.horseId, "Europe/Madrid")).toEqual([]);
  });

  test("its charge follows a change of buyer or day, and goes when it is deleted", async () => {
    const { practice, clients, exam, charges } = await examined();
    const change = (fields) => practice.save([update("examination", exam, fields)]);
    expect(await outcomeOf(change({ clientId: clients[0] }))).toBe("buyer_is_owner");
    await change({ clientId: clients[1], at: "2027-04-20T10:00:00.000Z" });
    expect(await charges()).toMatchObject([{ clientId: clients[1], date: "2027-04-20" }]);
    await practice.save([remove("examination", exam)]);
    expect(await charges()).toEqual([]);
  });

  test("once invoiced, its findings can be corrected but it cannot move, change buyer or be deleted", async () => {
    const { practice, clients, other, exam, line } = await examined();
    practice.stage({ entity: "serviceLine", id: line.id, previous: line, next: { ...line, invoiceId: line.id } });
    const edits = [{ note: "Apto" }, { horseId: other.id }, { clientId: clients[1] }];
    const outcomes = [];
    for (const write of [...edits.map((edit) => update("examination", exam, edit)), remove("examination", exam)])
      outcomes.push(await outcomeOf(practice.save([write])));
    expect(outcomes).toEqual(["accepted", "already_invoiced", "already_invoiced", "already_invoiced"]);
  });
});

describe("a life", () => {
  test("shares must make a whole, and nothing happens in the future", async () => {
    const { practice, clients, horseId } = await stable();
    const owners = [60, 30].map((percent, at) => ({ clientId: clients[at], percent }));
    const outcome = (fields) =>
      outcomeOf(practice.save([create("lifeEvent", { horseId, date: "2027-04-24", ...fields })]));
    expect(await outcome({ kind: "ownersChanged", owners })).toBe("shares_not_whole");
    expect(await outcome({ kind: "horseDied", date: "2027-04-25" })).toBe("future_date");
    expect(await outcome({ kind: "horseDied" })).toBe("accepted");
    expect((await practice.get("horse", horseId)).status).toBe("dead");
    expect(await outcomeOf(practice.add("appointment", { horseId, start: practice.now }))).toBe("horse_is_dead");
  });

  test("a client's horses are those that they own or share today", async () => {
    const { practice, clients, horseId } = await stable();
    const owners = [clients[1], clients[2]].map((clientId) => ({ clientId, percent: 50 }));
    await practice.add("lifeEvent", { horseId, kind: "horseSold", date: "2027-04-24", owners });
    const owned = await Promise.all(clients.map((clientId) => horsesOwnedBy(practice, clientId, "2027-04-24")));
    expect(owned.map((horses) => horses.length)).toEqual([0, 1, 1]);
  });

  test("after any run of sales, each day is paid by those who owned the horse that day", async () => {
    const sale = fc.record({
      gap: fc.integer({ min: 0, max: 3 }),
      buyers: fc.subarray([0, 1, 2], { minLength: 1, maxLength: 2 }),
    });
    const property = fc.asyncProperty(fc.array(sale, { minLength: 1, maxLength: 5 }), async (sales) => {
      const { practice, clients, horseId } = await stable();
      const history = [{ date: "2027-01-01", owners: [{ clientId: clients[0], percent: 100 }] }];
      for (const { gap, buyers } of sales) {
        const owners = buyers.map((at) => ({ clientId: clients[at], percent: 100 / buyers.length }));
        history.push({ date: addDays(history.at(-1).date, gap), owners });
        await practice.add("lifeEvent", { horseId, kind: "horseSold", ...history.at(-1) });
      }
      const [horse, shares] = [await practice.get("horse", horseId), await practice.list("ownershipShare")];
      for (let day = "2027-01-01"; day < "2027-01-20"; day = addDays(day, 1)) {
        expect(new Set(payersOn(horse, shares, day))).toEqual(
          new Set(history.findLast(({ date }) => date <= day).owners),
        );
      }
    });
    await fc.assert(property);
  });
});
