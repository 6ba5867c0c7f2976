// A prescription service that follows docs/kit.md, and can delay, fail, refuse or lose its reply.
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

export async function startServiceStandIn() {
  const held = new Map();
  /** `mode` is "issue", "fail", "refuse" or "loseReply". `delay` is the number of enquiries answered with "pending". */
  const standIn = { mode: "issue", delay: 0, issued: [] };
  const server = createServer(async (request, response) => {
    const reply = (status, body = {}) => response.writeHead(status).end(JSON.stringify(body));
    if (standIn.mode === "fail") return reply(503);
    if (request.method === "PUT" && held.get(request.url)?.answer.status !== "issued") {
      const body = await json(request);
      const answer =
        standIn.mode === "refuse"
          ? { status: "refused", reason: "REGA dado de baja" }
          : { status: "issued", reference: `PRUEBA-${standIn.issued.push(body)}` };
      held.set(request.url, { answer, delay: standIn.delay });
    }
    const entry = held.get(request.url);
    if (!entry) return reply(404);
    if (standIn.mode === "loseReply") return request.socket.destroy();
    return reply(200, entry.delay-- > 0 ? { status: "pending" } : entry.answer);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(standIn, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}
