import type { Command } from "commander";
import type { Services } from "../services";

export function addBillingCommands(
  _program: Command,
  _withServices: (work: (services: Services) => Promise<void>) => Promise<void>,
): void {}
