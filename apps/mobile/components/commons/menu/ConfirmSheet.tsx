import { Button } from "../controls/Button";
import { Sheet } from "../layout/Sheet";
import { Text } from "../Text";
import type { MenuItem } from "./MenuRows";

/** For the few actions that cannot be undone and have no summary of their own on screen. */
export const ConfirmSheet = ({ label, consequence, onPress, onClose }: MenuItem & { onClose(): void }) => (
  <Sheet title={label} onClose={onClose}>
    <Text>{consequence}</Text>
    <Button kind="danger" label={label} onPress={() => Promise.resolve(onPress()).finally(onClose)} />
  </Sheet>
);
