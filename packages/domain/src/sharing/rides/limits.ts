/** The fastest believable speed, in metres a second. A racehorse at full gallop makes about 20. */
export const FASTEST_HORSE = 22;
export const LONGEST_ROUTE_S = 48 * 3600;
/** With this many a route still fits in one op. Longer tracks are thinned once their figures are worked out. */
export const MOST_POINTS = 20_000;

export const routeGroup = (routeId: string) => `route:${routeId}` as const;
