import { v4, v5 } from "uuid";

const DERIVED_NAMESPACE = "6f1c0d0e-6a55-4f0b-9d0c-2f5b1c7e8a41";

export const newId = (): string => v4();

/** The same parts give the same id on every device, so two offline phones make one record and not two. */
export const derivedId = (...parts: string[]): string => v5(parts.join("/"), DERIVED_NAMESPACE);
