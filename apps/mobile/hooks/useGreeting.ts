import { usePreferences } from "@/context/preferences";
import { useTexts } from "./useWords";

const TEXTS = { hello: ["Hola, {{name}}", "Hello, {{name}}"] } as const;

export function useGreeting(): string {
  const name = usePreferences(({ account }) => account?.displayName.split(" ")[0]);
  return useTexts(TEXTS)("hello", { name });
}
