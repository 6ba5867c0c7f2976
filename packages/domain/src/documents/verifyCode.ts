import { randomBytes } from "@noble/hashes/utils.js";
import { randomCode } from "../common/codes";
import { derivedId } from "../common/ids";

/** 78 bits from the system's secure generator, so a device with no signal can make one that nobody else will. */
export const newVerifyCode = (): string => randomCode(16, randomBytes);

export const documentCodeId = (code: string): string => derivedId("documentCode", code);

/** Where QR codes point. */
export interface VerifyAddress {
  url: string;
  /** The server has no public address, so the link works on its own network at best. */
  localOnly: boolean;
}

export const verifyUrlOf = ({ url }: VerifyAddress, code: string): string => `${url}/verify/${code}`;
