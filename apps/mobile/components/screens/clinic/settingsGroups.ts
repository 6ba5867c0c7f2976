import type { Phrase } from "@equine/domain/language/phrases";
import type { Colour } from "@/constants/theme";
import type { Destination } from "@/hooks/useNavigate";
import type { Feature, Shortcut } from "@/types/feature";

type Link = Shortcut<Destination>;

const OWN_LINKS: Link[] = [
  { label: ["Datos de la clínica", "Clinic details"], icon: "hospital-building", to: ["ClinicDetails"] },
  { label: ["Equipo y accesos", "Team and access"], icon: "account-group-outline", to: ["Team"] },
  { label: ["Auditoría", "Audit log"], icon: "history", to: ["Audit"] },
  { label: ["Envíos y conflictos", "Sync and conflicts"], icon: "cloud-sync-outline", to: ["Review"] },
  { label: ["Cambiar la contraseña", "Change password"], icon: "lock-outline", to: ["ChangePassword"] },
  { label: ["Dispositivos", "Devices"], icon: "cellphone-link", to: ["Devices"] },
];

/** A link that no group names goes in the first. */
const GROUPS: { title: Phrase; tint: Colour; screens: Destination[0][] }[] = [
  { title: ["La clínica", "The clinic"], tint: "powder", screens: [] },
  {
    title: ["Precios y facturas", "Prices and invoices"],
    tint: "mint",
    screens: ["Catalog", "BillingSettings", "TaxAgency"],
  },
  { title: ["Papeles", "Papers"], tint: "blush", screens: ["Documents", "DocumentTemplates", "Prescriber"] },
  { title: ["Tus datos", "Your data"], tint: "lilac", screens: ["Review", "Audit", "Import", "Export"] },
  {
    title: ["Tu cuenta", "Your account"],
    tint: "butter",
    screens: ["MyDetails", "Subscription", "ChangePassword", "Devices", "Privacy"],
  },
];

/** Every subject's settings links that the user gets, under the headings that have any. */
export function settingsGroups(features: readonly Feature[], mayOpen: (screen: Destination[0]) => boolean) {
  const links = [...OWN_LINKS, ...features.flatMap(({ settings = [] }) => settings)].filter(({ to }) => mayOpen(to[0]));
  const groupOf = ({ to }: Link) => GROUPS.find(({ screens }) => screens.includes(to[0])) ?? GROUPS[0];
  return GROUPS.map((group) => ({ ...group, links: links.filter((link) => groupOf(link) === group) })).filter(
    (group) => group.links.length > 0,
  );
}
