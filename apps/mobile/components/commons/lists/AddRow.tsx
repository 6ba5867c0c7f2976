import { Icon, type IconName } from "../Icon";
import { ListRow } from "./ListRow";

export const AddRow = ({ icon, label, onPress }: { icon: IconName; label: string; onPress(): unknown }) => (
  <ListRow
    title={label}
    titleColour="brand"
    icon={icon}
    iconTint="brand"
    end={<Icon name="plus" colour="brand" />}
    onPress={onPress}
  />
);
