import { DAY_MS } from "@equine/domain/common/time";
import { STAFF_PERMISSIONS } from "../clinic";

export async function restart(turn) {
  turn.tell("restarts the app");
  await turn.phone.restart();
}

export function setClockWrong(turn) {
  const days = turn.dice.pick([-365, -1, 0, 1, 365]);
  turn.tell(`has a clock that is ${days} days ahead`);
  turn.phone.clockError = days * DAY_MS;
}

export async function changeStaffRights({ story, dice }) {
  const [vet, , staff] = story.callers;
  const permissions = dice.oneIn(2) ? STAFF_PERMISSIONS : dice.some(STAFF_PERMISSIONS);
  story.tell(`${staff.name} is given ${permissions.join(", ")}`);
  await vet.ok("PUT", `/memberships/${staff.membershipId}`, { role: "staff", permissions });
}

export async function changeOwnerRights({ story, dice, read }) {
  const [vet, , , owner] = story.callers;
  const [horses, client] = [
    dice.some(await read.list("horse")),
    dice.pick([...(await read.list("client")), undefined]),
  ];
  const rights = { role: "owner", horseIds: horses.map(({ id }) => id), clientId: client?.id };
  // This phone may name a horse that the server has merged, or has not heard of yet.
  const { status } = await vet.call("PUT", `/memberships/${owner.membershipId}`, rights);
  if (status === 200)
    story.tell(`${owner.name} is given ${horses.map(({ name }) => name)} as ${client?.name ?? "nobody"}`);
}
