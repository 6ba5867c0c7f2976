// What has been typed into a form and not saved yet. It outlives a phone call, the back button and a killed app.
import type { DeviceState } from "./deviceState";
import type { Step } from "./storage";

const PREFIX = "x/";

export async function readFormDraft({ storage }: DeviceState, name: string): Promise<unknown> {
  const json = await storage.read(PREFIX + name);
  return json && JSON.parse(json as string);
}

export const keepFormDraft = ({ storage }: DeviceState, name: string, values: unknown): Promise<boolean> =>
  storage.write({ put: [[PREFIX + name, JSON.stringify(values)]] });

/** Beside a draft is kept what the form showed for the fields that it changes, under this name. */
export const shownDraftName = (name: string): string => `${name}#shown`;

/** Pass it to the form's save, so that a crash cannot leave both the record and its draft. */
export const dropFormDraft = (name: string): Step => ({ remove: [PREFIX + name, PREFIX + shownDraftName(name)] });

export const clearFormDrafts = async ({ storage }: DeviceState): Promise<Step> => ({
  remove: await storage.keys(PREFIX),
});
