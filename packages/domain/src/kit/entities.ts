import * as field from "../common/fields";
import { monthsSpanning } from "../common/time";
import { declareEntity, horseAudience } from "../model/declaration";
import { horseGroup, treatingGroup } from "../model/groups";
import { CLINICAL_READERS, CLINICIANS } from "../team/roles";

export const treatment = declareEntity(
  {
    fields: {
      horseId: field.id,
      drug: field.text(),
      dose: field.text(),
      route: field.text(40).optional(),
      frequency: field.text().optional(),
      startDate: field.day,
      endDate: field.day,
      withdrawalDays: field.integer(0, 3650).optional(),
    },
  },
  {
    read: [...CLINICAL_READERS, "kit"],
    write: CLINICIANS,
    deletable: true,
    references: { horseId: "horse" },
    audience: horseAudience,
    groups: ({ horseId, startDate, endDate }) => [
      horseGroup(horseId),
      ...monthsSpanning(startDate, endDate).map(treatingGroup),
    ],
  },
);
