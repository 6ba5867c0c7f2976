import { createTransport, type SendMailOptions } from "nodemailer";
import type { Settings } from "../settings";

export interface Mailer {
  send(message: Pick<SendMailOptions, "to" | "subject" | "text" | "replyTo" | "attachments">): Promise<unknown>;
}

export function mailerFor({ SMTP_URL, MAIL_FROM }: Settings): Mailer | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM, disableFileAccess: true, disableUrlAccess: true });
  return { send: (message) => transport.sendMail(message) };
}
