import { refuse } from "@equine/domain/common/refusal";
import type { FileRef } from "@equine/domain/records/entries";
import { isPicture } from "@equine/domain/records/fileKinds";
import { attachFile } from "@equine/sync/files";
import { problemOf } from "@equine/sync/reporting";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Button } from "@/components/commons/controls/Button";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { Notice } from "@/components/commons/Notice";
import { PermissionNotice } from "@/components/commons/PermissionNotice";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { type ChosenFile, pickDocuments, pickPhotos, takePhoto } from "@/services/files/photos";
import { FileTile, FileTiles } from "./FileTile";

const TEXTS = {
  files: ["Fotos y archivos", "Photos and files"],
  camera: ["Hacer foto", "Take a photo"],
  gallery: ["Galería", "Gallery"],
  file: ["Archivo", "File"],
  remove: ["Quitar {{name}}", "Remove {{name}}"],
} as const;

/** Each file is stored as it is chosen, so that a form left half done still has it. */
export const FilesField = <Values extends FieldValues>({
  picturesOnly,
  ...field
}: FieldProps<Values> & { picturesOnly?: boolean }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { store } = useClinic();
  const { frame, control } = useField<FileRef[]>({ label: t("files"), ...field });
  const [failures, setFailures] = useState<string[]>([]);
  const [isDenied, setDenied] = useState(false);

  async function add(choose: () => Promise<ChosenFile[] | "denied">) {
    const choice = await choose();
    setDenied(choice === "denied");
    const [added, failed]: [FileRef[], string[]] = [[], []];
    for (const chosen of choice === "denied" ? [] : choice) {
      try {
        const file = await chosen.read();
        if (picturesOnly && !isPicture(file.type)) refuse("picture_needed");
        const { uri, steps } = attachFile(store.state, file);
        await store.save([], steps);
        added.push({ fileUri: uri, name: chosen.name, fileType: file.type });
      } catch (error) {
        failed.push(`${chosen.name}: ${words.problem(problemOf(error, "attaching a file"))}`);
      }
    }
    setFailures(failed);
    control.onChange([...control.value, ...added]);
  }

  return (
    <Field {...frame}>
      <FileTiles>
        {control.value.map((file) => (
          <FileTile
            key={file.fileUri}
            file={file}
            label={t("remove", { name: file.name })}
            badge={<Pill iconOnly icon="close" tone="dark" label={t("remove", { name: "" })} />}
            onPress={() => control.onChange(control.value.filter(({ fileUri }) => fileUri !== file.fileUri))}
          />
        ))}
      </FileTiles>
      <Row>
        <Button iconOnly kind="field" icon="camera-outline" label={t("camera")} onPress={() => add(takePhoto)} />
        <Button grow kind="field" icon="image-outline" label={t("gallery")} onPress={() => add(pickPhotos)} />
        <Button grow kind="field" icon="paperclip" label={t("file")} onPress={() => add(pickDocuments)} />
      </Row>
      {isDenied && <PermissionNotice permission="camera" />}
      {failures.length > 0 && <Notice tone="alarm" text={failures.join("\n")} />}
    </Field>
  );
};
