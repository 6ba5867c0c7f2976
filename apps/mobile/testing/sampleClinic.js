import { dayOf } from "@equine/domain/common/time";
import { applyTrusted } from "@equine/domain/engine/apply";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { sampleSteps, SMALL_SAMPLE } from "@equine/domain/sample/sampleClinic";
import { starterCatalog } from "@equine/domain/clinic/starterCatalog";
import { Practice } from "../../../packages/domain/testing/practice";

/** The sample clinic, made by the real rules with no server, and the page that a first sync would bring. */
export async function sampleClinic() {
  const practice = new Practice();
  const { clinicId, viewer } = practice;
  const timeZone = "Europe/Madrid";
  const today = dayOf(new Date().toISOString(), timeZone);
  await practice.save(starterCatalog(clinicId, "es"));
  for (const { at, act } of sampleSteps({ ...SMALL_SAMPLE, visits: 10, clinicId, language: "es", timeZone, today })) {
    practice.now = at;
    for (const change of (await applyTrusted(practice, await act(practice), practice)).changes) practice.stage(change);
  }
  const changes = practice.changes.flatMap(({ entity, id, next }) => (next ? [{ entity, id, data: next }] : []));
  return {
    clinicId,
    viewer,
    all: (wanted) => changes.filter(({ entity }) => entity === wanted).map(({ data }) => data),
    pageFor: (reader) => ({
      changes,
      cursor: "1",
      more: false,
      viewer: reader,
      serverTime: Date.now(),
      schema: SCHEMA_VERSION,
    }),
  };
}
