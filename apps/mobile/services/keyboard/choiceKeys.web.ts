// react-native-web gives Enter to every control and the space bar only to buttons. This adds the rest of what
// WAI-ARIA asks of tabs, answers and menus.
const CHOICES = "[role=tab], [role=radio], [role=checkbox], [role=menuitem]";
const GROUPS = "[role=tablist], [role=radiogroup], [role=group], [role=menu]";

const STEPS: Record<string, (at: number) => number> = {
  ArrowRight: (at) => at + 1,
  ArrowDown: (at) => at + 1,
  ArrowLeft: (at) => at - 1,
  ArrowUp: (at) => at - 1,
  Home: () => 0,
  End: () => -1,
};

document.addEventListener("keydown", (event) => {
  const { target, key } = event;
  if (event.altKey || event.metaKey || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
  const step = STEPS[key];
  if (key !== " " && !step) return;
  event.preventDefault();
  if (!step) return target.click();
  const choices = [...(target.closest(GROUPS)?.querySelectorAll<HTMLElement>(CHOICES) ?? [])];
  choices.at(step(choices.indexOf(target)) % choices.length)?.focus();
});
