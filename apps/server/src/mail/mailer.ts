import type { SendMailOptions } from "nodemailer";
import type { Settings } from "../settings";

export interface Mailer {
  send(message: Pick<SendMailOptions, "to" | "subject" | "text" | "replyTo" | "attachments">): Promise<unknown>;
}

export function mailerFor({ SMTP_URL, MAIL_FROM }: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const defaults = { from: MAIL_FROM, disableFileAccess: true, disableUrlAccess: true };
  const transport = import("nodemailer").then(({ createTransport }) => createTransport(SMTP_URL, defaults));
  return { send: async (message) => (await transport).sendMail(message) };
}
