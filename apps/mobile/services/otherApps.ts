import { dialled, withCountry } from "@equine/domain/common/phones";
import { Linking } from "react-native";

export const call = (phone: string): Promise<unknown> => Linking.openURL(`tel:${dialled(phone)}`);

/** With no number, WhatsApp asks whom to send it to. */
export const openWhatsApp = (phone: string | undefined, text = ""): Promise<unknown> =>
  Linking.openURL(`https://wa.me/${phone ? withCountry(phone) : ""}?text=${encodeURIComponent(text)}`);
