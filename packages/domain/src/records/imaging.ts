import { groupBy, sortBy } from "../common/lists";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import type { FileRef } from "./entries";

/** An entry's attachments, after the images that an API client listed in the record itself. */
export const filesOfEntry = (
  { imageUris = [] }: { id: string; imageUris?: string[] },
  attachments: readonly FileRef[],
): FileRef[] => [
  ...imageUris.map((fileUri, index) => ({ fileUri, name: String(index + 1), fileType: "image/jpeg" })),
  ...attachments,
];

export interface Study {
  study: Stored<"imagingStudy">;
  images: FileRef[];
}

/** A horse's studies with their images, newest first. */
export async function studiesOf(read: Reader, horseId: string): Promise<Study[]> {
  const [studies, attachments] = await Promise.all([
    read.list("imagingStudy", horseGroup(horseId)),
    read.list("attachment", horseGroup(horseId)),
  ]);
  const byEntry = groupBy(
    sortBy(attachments, ({ at, name }) => at + name),
    ({ entryId }) => entryId,
  );
  return sortBy(studies, ({ at }) => at, "desc").map((study) => ({
    study,
    images: filesOfEntry(study, byEntry.get(study.id) ?? []),
  }));
}

/** The chosen images, the earlier study's first. Two of one study keep the order in which they were chosen. */
export const beforeAndAfter = (studies: readonly Study[], uris: readonly string[]) =>
  sortBy(
    uris.flatMap((uri) => {
      const found = studies.find(({ images }) => images.some(({ fileUri }) => fileUri === uri));
      return found ? [{ uri, study: found.study }] : [];
    }),
    ({ study }) => study.at,
  );
