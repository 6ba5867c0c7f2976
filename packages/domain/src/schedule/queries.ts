import type { Reader } from "../model/rules";

export const findProtocol = (read: Reader, id: string) => read.get("protocol", id);
