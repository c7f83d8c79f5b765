import type { ReactElement } from "react";

import { RoundButton } from "@/components/ui/RoundButton";
import { palette } from "@/constants/theme";
import { useOpenCategory } from "@/stores/view";

import { openCategoryEditor } from "./editing";

/** Edit mode's buttons at the end of the tabs. */
export function CategoryControls(): ReactElement {
  const open = useOpenCategory();
  return (
    <>
      {open && (
        <RoundButton
          name={`Edit ${open.name}`}
          icon="pencil"
          ground={palette.blue}
          onPress={() => openCategoryEditor(open.id)}
        />
      )}
      <RoundButton
        name="Add category"
        icon="add"
        ground={palette.highlight}
        color={palette.white}
        onPress={() => openCategoryEditor()}
      />
    </>
  );
}
