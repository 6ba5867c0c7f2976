import { createContext, type ReactNode, use, useId, useLayoutEffect, useRef, useState } from "react";
import { createStore, useStore } from "zustand";
import { Menu, type MenuItems } from "./Menu";
import type { MenuItem } from "./MenuRows";

const newActions = () => createStore<Record<string, MenuItem | undefined>>(() => ({}));
const Actions = createContext(newActions());

/** Goes around a screen, so that its `ScreenMenu` lists the `MenuAction`s anywhere within it. */
export const MenuScope = ({ children }: { children: ReactNode }) => (
  <Actions value={useState(newActions)[0]}>{children}</Actions>
);

/** The ⋮ of a screen's header. */
export const ScreenMenu = ({ items = [] }: { items?: MenuItems }) => (
  <Menu items={[...items, ...Object.values(useStore(use(Actions)))]} />
);

/** Draws nothing where it stands. It adds an item to its screen's ⋮, so an action can stay beside the state that it needs. */
export const MenuAction = ({ label, icon, danger, consequence, onPress }: MenuItem) => {
  const actions = use(Actions);
  const id = useId();
  const latest = useRef(onPress);
  useLayoutEffect(() => void (latest.current = onPress));
  useLayoutEffect(() => {
    actions.setState({ [id]: { label, icon, danger, consequence, onPress: () => latest.current() } });
    return () => actions.setState({ [id]: undefined });
  }, [actions, id, label, icon, danger, consequence]);
  return null;
};
