import { Linking } from "react-native";

export const call = (phone: string): Promise<unknown> => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`);

/** WhatsApp wants the number with its country and no plus. One typed without a country is Spanish. */
function international(phone: string): string {
  const digits = phone.replace(/\D/g, "");
  return /^\s*\(?\+/.test(phone) ? digits : digits.startsWith("00") ? digits.slice(2) : `34${digits}`;
}

/** With no number, WhatsApp asks whom to send it to. */
export const openWhatsApp = (phone: string | undefined, text = ""): Promise<unknown> =>
  Linking.openURL(`https://wa.me/${phone ? international(phone) : ""}?text=${encodeURIComponent(text)}`);
