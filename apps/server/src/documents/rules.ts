import { refuse } from "@equine/domain/common/refusal";
import { wordingFromFields } from "@equine/domain/documents/composing";
import { documentCodeId } from "@equine/domain/documents/verifyCode";
import { consequence, type Transition } from "@equine/domain/model/consequences";
import { type RuleBook, serverOf } from "@equine/domain/model/rules";
import { create } from "@equine/domain/model/writes";
import { dequal } from "dequal";
import type { ServerSubject } from "../data/serverSubject";
import { requireInkedSignature } from "./signaturePicture";

/** A verification code is reserved for its document, so that no other can take it. */
const registerVerifyCode = consequence({
  writes: ["documentCode"],
  async run({ previous, next }: Transition<"document">, context) {
    if (!next?.verifyCode || next.verifyCode === previous?.verifyCode) return [];
    const id = documentCodeId(next.verifyCode);
    if (await serverOf(context).findAnywhere("documentCode", id)) return [];
    return [create("documentCode", { id, documentId: next.id, horseId: next.horseId, at: context.now })];
  },
});

const documentsServerRules: RuleBook = {
  document: {
    async check(next, previous, context) {
      const { read, clinic } = context;
      const holder = next.verifyCode
        ? await serverOf(context).findAnywhere("documentCode", documentCodeId(next.verifyCode))
        : undefined;
      if (holder && holder.documentId !== next.id) refuse("verify_code_taken", "verifyCode");
      // The app always sends the wording. An API client may send the fields alone.
      const isStale = previous && !dequal(next.fields, previous.fields) && dequal(next.wording, previous.wording);
      if (!next.wording || isStale) return { wording: await wordingFromFields(read, clinic, next) };
    },
    consequences: { registerVerifyCode },
  },
};

export const documentsSubject: ServerSubject = {
  async checkOp({ entity, payload }, services, actor) {
    if (entity === "document") await requireInkedSignature(services, actor, payload);
  },
  rules: [documentsServerRules],
};
