import type { Viewer } from "@equine/domain/model/roles";
import { type ComponentType, useEffect, useState } from "react";

export interface LazyScreen<Props> {
  Screen: ComponentType<Props>;
  preload(): Promise<unknown>;
}

/** Loads a screen's code when it is first needed. React.lazy would hold even a loaded screen back for 300 ms. */
export function lazyScreen<Props extends object>(load: () => Promise<ComponentType<Props>>): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded ??= await load());
  const Screen = (props: Props) => {
    const [Loaded, setLoaded] = useState(() => loaded);
    useEffect(() => {
      preload().then(
        (component) => setLoaded(() => component),
        (error: unknown) =>
          setLoaded(() => {
            throw error;
          }),
      );
    }, []);
    return Loaded ? <Loaded {...props} /> : null;
  };
  return { Screen, preload };
}

type PropsOf<Params> = Params extends object ? Params : object;

export interface Route<Params> extends LazyScreen<PropsOf<Params>> {
  /** Its URL, under /app. Parameters that it does not name go in the query, so all of them are strings. */
  path: string;
  /** Who gets the screen at all. Everyone, when absent. */
  allows?: (viewer: Viewer) => boolean;
  /** Carries the type and holds no value. */
  params: Params;
}

/** Declares a screen. It receives its route's parameters as props. */
export const route = <Params extends object | undefined = undefined>(
  path: string,
  load: () => Promise<ComponentType<NoInfer<PropsOf<Params>>>>,
  allows?: Route<Params>["allows"],
): Route<Params> => ({ path, allows, params: undefined as Params, ...lazyScreen(load) });
