import type { HorseTabProps } from "@/types/feature";
import { RouteList } from "./RouteList";

export const RoutesTab = ({ horse, header }: HorseTabProps) => <RouteList horses={[horse]} header={header} />;
