import { useState } from "react";
import { Sheet } from "../layout/Sheet";
import { Text } from "../Text";
import { Button } from "./Button";

/** For the few actions that cannot be undone and have no summary of their own on screen. */
export const ConfirmButton = ({
  label,
  consequence,
  onConfirm,
}: {
  label: string;
  consequence: string;
  onConfirm(): Promise<unknown>;
}) => {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Sheet title={label} onClose={() => setAsking(false)}>
          <Text>{consequence}</Text>
          <Button kind="danger" label={label} onPress={() => onConfirm().finally(() => setAsking(false))} />
        </Sheet>
      )}
    </>
  );
};
