import type { Problem } from "@equine/domain/common/refusal";
import { ApiError } from "@equine/sync/transport";
import { type AxiosError, type AxiosRequestConfig, create } from "axios";
import { Platform } from "react-native";

/** Who is calling. It travels with each call, so a late retry can never go out under the next user's token. */
export interface Caller {
  token: string;
  clinicId?: string;
}

declare module "axios" {
  interface AxiosRequestConfig {
    caller?: Caller;
  }
}

const DEVICE_NAME = Platform.select({ ios: "iOS app", android: "Android app" });

const http = create({ baseURL: process.env.EXPO_PUBLIC_SERVER_URL ?? "", timeout: 20_000 });

let onTokenRefused: (token: string, reason: Problem["code"] | undefined) => void = () => undefined;

export function whenTokenIsRefused(listener: typeof onTokenRefused): void {
  onTokenRefused = listener;
}

function problemsIn(body: unknown): Problem[] {
  try {
    // A call that asked for a file gets its error as bytes too.
    const reply: unknown = body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
    return (reply as { problems?: Problem[] }).problems ?? [];
    // eslint-disable-next-line no-restricted-syntax -- a reply that is not ours, such as a proxy's page, counts as no signal
  } catch {
    return [];
  }
}

http.interceptors.request.use((request) => {
  const { caller, headers } = request;
  if (caller) headers.set("Authorization", `Bearer ${caller.token}`);
  if (caller?.clinicId) headers.set("X-Clinic-Id", caller.clinicId);
  if (DEVICE_NAME) headers.set("X-Device-Name", DEVICE_NAME);
  return request;
});

http.interceptors.response.use(
  (response) => {
    // A captive portal answers every call with its own page, and a 200.
    if (String(response.headers["content-type"]).includes("text/html")) throw new ApiError(0, { code: "unreachable" });
    return response;
  },
  ({ response, config }: AxiosError) => {
    const [first, ...rest] = problemsIn(response?.data);
    if (!response || !first) throw new ApiError(0, { code: "unreachable" });
    if (first.code === "signed_out" && config?.caller) onTokenRefused(config.caller.token, rest[0]?.code);
    throw new ApiError(response.status, first, ...rest);
  },
);

export const respond = <Reply>(request: AxiosRequestConfig) => http.request<Reply>(request);

/** One call to the server. Every failure is an `ApiError`. */
export const send = async <Reply = unknown>(
  method: "GET" | "POST" | "PUT" | "DELETE",
  url: string,
  caller?: Caller,
  data?: unknown,
  options?: AxiosRequestConfig,
): Promise<Reply> => (await respond<Reply>({ method, url, caller, data, ...options })).data;
