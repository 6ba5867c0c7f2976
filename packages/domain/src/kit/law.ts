// The periods set by Real Decreto 666/2023 as consolidated to 2025-09-03, and by Regulation (EU) 2025/901.
export const LAW = {
  /** Article 35.7: from signature to dispensing. */
  validity: { antibioticDays: 5, months: 1, longTermMonths: 3 },
  /** Real Decreto 1675/2012. */
  narcoticValidityDays: 10,
  /** Article 39: antibiotics are reported at least fortnightly. */
  reportWithinDays: 15,
  /** The longest that six months can be. */
  essentialWithdrawalDays: 184,
  /** Article 115 of Regulation (EU) 2019/6: the least withdrawal for a use outside the label. */
  cascade: { timesLabel: 1.5, daysIfLabelSaysZero: 1, daysIfLabelSaysNothing: 28 },
} as const;
