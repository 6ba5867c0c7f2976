import { sortBy } from "../common/lists";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";

/** Newest first. */
export const lifeEventsOfHorse = async (read: Reader, horseId: string) =>
  sortBy(await read.list("lifeEvent", horseGroup(horseId)), ({ date, at }) => date + at, "desc");
