import { parseOrRefuse, type Problem, Refusal, type RefusalCode } from "@equine/domain/common/refusal";
import { explainWithField } from "@equine/domain/describing/problems";
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from "fastify";
import type { z } from "zod";

/** Every other refusal is a 400. */
const STATUS: Partial<Record<RefusalCode, number>> = {
  signed_out: 401,
  wrong_credentials: 401,
  subscription_lapsed: 402,
  forbidden: 403,
  not_a_member: 403,
  unknown_membership: 403,
  wrong_password: 403,
  grant_exceeds_own: 403,
  not_found: 404,
  invalid_code: 404,
  email_taken: 409,
  already_exists: 409,
  already_a_member: 409,
  already_invoiced: 409,
  invoicing_held: 409,
  last_vet: 409,
  server_restored: 409,
  request_too_large: 413,
  file_too_large: 413,
  unsupported_file: 415,
  too_many_requests: 429,
};

export function sendProblems(
  reply: FastifyReply,
  problems: [Problem, ...Problem[]],
  status = STATUS[problems[0].code] ?? 400,
): FastifyReply {
  const [first] = problems;
  return reply
    .code(status)
    .type("application/json")
    .send({ code: first.code, message: explainWithField(first, "en"), problems });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof Refusal) return sendProblems(reply, error.problems);
  const status = error.statusCode ?? 500;
  if (status >= 500) request.log.error({ err: error });
  const code =
    status >= 500
      ? "unexpected"
      : status === 413
        ? "request_too_large"
        : status === 429
          ? "too_many_requests"
          : "bad_request";
  return sendProblems(reply, [{ code }], status);
}

/** Checks requests as forms are checked, so that both name the same field with the same words. */
export const validateWithRefusals: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  };
