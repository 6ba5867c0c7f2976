// Work that outlasts its request. Its state is in the database, so any server can answer for it.
import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { type Problem, Refusal, refuse } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import type { ImportReport, Job } from "@equine/domain/transfer/requests";
import type { FastifyBaseLogger } from "fastify";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";

declare module "../database/tables" {
  interface Tables {
    /** `status` is the JSON of a `Job`, and `parts` counts the pieces of its file. */
    jobs: { id: string; clinic_id: string; user_id: string; status: string; parts: number; touched_at: string };
  }
}

const BEAT_MS = 500;
/** A running job that has been silent for this long has lost its server. */
const SILENCE_MS = 2 * MINUTE_MS;
/** Reports and zips hold personal data, so they are kept only long enough to be fetched. */
const KEPT_MS = 60 * MINUTE_MS;
const SWEEP_MS = 10 * MINUTE_MS;
/** A file is stored in pieces, so that none is ever whole in memory. */
const PART_BYTES = 8 * 1024 * 1024;

const folderOf = (clinicId: string, id: string) => `${clinicId}/jobs/${id}`;
/** A backup leaves these out. */
export const isJobFile = (key: string): boolean => key.split("/")[1] === "jobs";

interface Tools {
  /** From 0 to 1. It throws once the server is stopping, which ends the work. */
  onProgress: (done: number) => void;
  keepFile: (file: Readable) => Promise<undefined>;
}

type Work = (tools: Tools) => Promise<ImportReport | undefined>;

export class Jobs {
  private readonly running = new Set<Promise<void>>();
  private readonly sweeper = setInterval(() => void this.sweep().catch(this.report), SWEEP_MS).unref();
  private isStopping = false;

  constructor(
    private readonly services: Services,
    private readonly log: FastifyBaseLogger,
  ) {
    // A report or a zip made before an erasure still holds the person.
    services.events.on("committed", (clinicId, changes) => {
      if (changes.some(({ entity }) => entity === "erasure")) this.sweep(clinicId).catch(this.report);
    });
  }

  async start({ clinicId, user }: Member, work: Work): Promise<Job> {
    await this.sweep();
    const job: Job = { id: randomUUID(), state: "running", percent: 0 };
    const state = { status: JSON.stringify(job), parts: 0, touched_at: nowOf(this.services) };
    await this.services.db
      .insertInto("jobs")
      .values({ id: job.id, clinic_id: clinicId, user_id: user.id, ...state })
      .execute();
    const run: Promise<void> = this.run(clinicId, { ...job }, work)
      .catch(this.report)
      .finally(() => this.running.delete(run));
    this.running.add(run);
    return job;
  }

  async find(member: Member, id: string): Promise<Job> {
    const { status, touched_at } = await this.rowOf(member, id);
    const job = JSON.parse(status) as Job;
    const isLost = job.state === "running" && touched_at < nowOf(this.services, -SILENCE_MS);
    return isLost ? { ...job, state: "failed", problem: { code: "job_interrupted" } } : job;
  }

  async fileOf(member: Member, id: string): Promise<Readable> {
    const { parts } = await this.rowOf(member, id);
    if (parts === 0) refuse("not_found");
    const { files } = this.services;
    async function* pieces() {
      for (let part = 0; part < parts; part++)
        yield (await files.get(`${folderOf(member.clinicId, id)}/${part}`)) ?? refuse("not_found");
    }
    return Readable.from(pieces(), { objectMode: false });
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    clearInterval(this.sweeper);
    await Promise.all(this.running);
  }

  private readonly report = (err: unknown) => this.log.error({ err });

  private async rowOf({ clinicId, user }: Member, id: string) {
    const row = await this.services.db
      .selectFrom("jobs")
      .selectAll()
      .where((is) => is.and({ id, clinic_id: clinicId, user_id: user.id }))
      .where("touched_at", ">=", nowOf(this.services, -KEPT_MS))
      .executeTakeFirst();
    return row ?? refuse("not_found");
  }

  private async run(clinicId: string, job: Job, work: Work): Promise<void> {
    const { db, files } = this.services;
    const store = (parts = 0) =>
      db
        .updateTable("jobs")
        .set({ status: JSON.stringify(job), parts, touched_at: nowOf(this.services) })
        .where("id", "=", job.id)
        .execute();
    let beat: Promise<unknown> = Promise.resolve();
    const beating = setInterval(() => void (beat = beat.then(() => store()).catch(this.report)), BEAT_MS);
    let parts = 0;
    const onProgress = (done: number) => {
      if (this.isStopping) refuse("job_interrupted");
      job.percent = Math.max(job.percent, Math.min(99, Math.floor(done * 100)));
    };
    async function keepFile(file: Readable): Promise<undefined> {
      let [held, size] = [[] as Buffer[], 0];
      const flush = () => files.put(`${folderOf(clinicId, job.id)}/${parts++}`, Buffer.concat(held));
      for await (const piece of file as AsyncIterable<Buffer>) {
        held.push(piece);
        if ((size += piece.length) < PART_BYTES) continue;
        await flush();
        [held, size] = [[], 0];
      }
      await flush();
    }
    const ending = await work({ onProgress, keepFile }).then(
      (report) => ({ state: "done", percent: 100, report }),
      (error: unknown) => ({ state: "failed", problem: this.problemOf(error) }),
    );
    clearInterval(beating);
    await beat;
    Object.assign(job, ending);
    const [{ numUpdatedRows = 0n } = {}] = await store(job.state === "done" ? parts : 0);
    // The job was forgotten while it ran, so nothing else would remove its file.
    if (numUpdatedRows === 0n && parts > 0) await files.removeFolder(folderOf(clinicId, job.id));
  }

  private problemOf(error: unknown): Problem {
    if (error instanceof Refusal) return error.problems[0];
    this.report(error);
    return { code: "unexpected" };
  }

  /** Forgets the old jobs, or all of one clinic's. */
  private async sweep(clinicId?: string): Promise<void> {
    const { db, files } = this.services;
    const jobs = db.selectFrom("jobs").select(["id", "clinic_id"]);
    const oldest = nowOf(this.services, -KEPT_MS);
    const old = await (
      clinicId ? jobs.where("clinic_id", "=", clinicId) : jobs.where("touched_at", "<", oldest)
    ).execute();
    for (const { id, clinic_id } of old) {
      await files.removeFolder(folderOf(clinic_id, id));
      await db.deleteFrom("jobs").where("id", "=", id).execute();
    }
  }
}
