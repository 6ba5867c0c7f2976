import { refuse } from "@equine/domain/common/refusal";
import type { FastifyRequest } from "fastify";

/** The multipart field `file`, whole. */
export async function uploadedFile(request: FastifyRequest, limitMb: number): Promise<{ bytes: Buffer; name: string }> {
  const limits = { fileSize: limitMb * 1024 * 1024, files: 1, fields: 10 };
  try {
    const part = await request.file({ limits });
    if (part?.fieldname === "file") return { bytes: await part.toBuffer(), name: part.filename };
  } catch (error) {
    if ((error as { code?: string }).code === "FST_REQ_FILE_TOO_LARGE")
      refuse("file_too_large", undefined, { limit: limitMb });
  }
  return refuse("required", "file");
}
