import { refuse } from "../common/refusal";
import type { RuleBook } from "../model/rules";

export const teamRules: RuleBook = {
  refusedAct: {
    // Only the server makes one. A user may delete it, and undo that.
    check(_next, _previous, { isRestoring }) {
      if (!isRestoring) refuse("forbidden");
    },
  },
};
