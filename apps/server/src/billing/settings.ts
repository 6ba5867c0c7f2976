export const billingSettings = {};
