import { create } from "@equine/domain/model/writes";
import { ClinicStore } from "@equine/sync/clinicStore";
import { pullChanges } from "@equine/sync/pulling";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { LiveWhileShown } from "@/app/LiveWhileShown";
import { ClinicContext } from "@/context/clinic";
import { Practice } from "../../../packages/domain/testing/practice";
import { MemoryStorage } from "../../../packages/sync/testing/memoryStorage";
import { useRecords } from "./useRecords";

const settle = () => act(() => new Promise((resolve) => setTimeout(resolve)));

async function showYards() {
  const practice = new Practice();
  const { clinicId, viewer } = practice;
  const store = await ClinicStore.open({ clinicId, viewer, storage: new MemoryStorage() });
  const changes = [{ entity: "clinic", id: clinicId, data: await practice.get("clinic", clinicId) }];
  await pullChanges(store.state, { pull: async () => ({ changes, cursor: "1", viewer, serverTime: Date.now() }) });
  const open = { store, viewer };
  const seen = { runs: 0, drawn: [] };
  const Yards = ({ label }) => {
    const text = useRecords(
      async (read) => {
        seen.runs += 1;
        return `${label}: ${(await read.list("yard")).length}`;
      },
      [],
      [label],
    );
    seen.drawn.push(text);
    return <Text>{text}</Text>;
  };
  const app = ({ isFocused = true, label = "Yards" }) => (
    <ClinicContext value={open}>
      <LiveWhileShown isShown={isFocused}>
        <Yards label={label} />
      </LiveWhileShown>
    </ClinicContext>
  );
  render(app({}));
  await settle();
  return {
    seen,
    redraw: (props) => screen.rerender(app(props)),
    async save(entity) {
      await act(() => store.save([create(entity, { name: "Los Pinos" })]));
      await settle();
    },
  };
}

test("a query runs again for what it read, and for nothing else", async () => {
  const { seen, save, redraw } = await showYards();
  await save("client");
  redraw({});
  await settle();
  expect(seen.runs).toBe(1);
  await save("yard");
  expect([seen.runs, seen.drawn.at(-1)]).toEqual([2, "Yards: 1"]);
});

test("a changed input runs it again, and the last answer stays meanwhile", async () => {
  const { seen, redraw } = await showYards();
  seen.drawn.length = 0;
  redraw({ label: "Cuadras" });
  await settle();
  expect([...new Set(seen.drawn)]).toEqual(["Yards: 0", "Cuadras: 0"]);
});

test("a covered screen runs nothing, and on its return cannot be seen or tapped until it is current", async () => {
  const { seen, save, redraw } = await showYards();
  redraw({ isFocused: false });
  await save("yard");
  await save("yard");
  expect(seen.runs).toBe(1);

  redraw({ isFocused: true });
  expect(screen.getByText("Yards: 0")).not.toBeVisible();
  expect(screen.root).toHaveStyle({ pointerEvents: "none" });
  await settle();
  expect(screen.getByText("Yards: 2")).toBeVisible();
  expect(seen.runs).toBe(2);

  redraw({ isFocused: false });
  await save("client");
  redraw({ isFocused: true });
  expect(screen.getByText("Yards: 2")).toBeVisible();
});
