import { v4, v5, v7 } from "uuid";

const DERIVED_NAMESPACE = "6f1c0d0e-6a55-4f0b-9d0c-2f5b1c7e8a41";

/** The simulation replaces this, because a seed repeats exactly only if its ids do. */
export const idSource = { next: (): string => v4() };

export const newId = (): string => idSource.next();

/** For logs: ids made at about the same time sort side by side, so storing many touches few pages of an index. */
export const orderedId = (epochMs: number): string => v7({ msecs: epochMs });

/** The same parts give the same id on every device, so two offline phones make one record and not two. */
export const derivedId = (...parts: string[]): string => v5(parts.join("/"), DERIVED_NAMESPACE);
