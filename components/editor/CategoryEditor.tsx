import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Field } from "@/components/ui/Field";
import { FormScreen } from "@/components/ui/FormScreen";
import { RoundButton } from "@/components/ui/RoundButton";
import { Section } from "@/components/ui/Section";
import { Wrap } from "@/components/ui/Wrap";
import { CATEGORY_COLORS, CATEGORY_ICONS, type CategoryIcon } from "@/constants/categories";
import { palette } from "@/constants/theme";
import { categoryNameProblem, tidyText } from "@/lib/model/text";
import { type CategoryFields, deleteRecord, saveCategory, useBoard } from "@/stores/board";
import { ask } from "@/stores/messages";

import { DeleteButton } from "./DeleteButton";
import { Position } from "./Position";
import { SaveBar } from "./SaveBar";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSubmit } from "./useSubmit";

const BLANK: CategoryFields = { name: "", color: CATEGORY_COLORS.Blue, icon: "home" };

/** By category id. Leaving the app closes the editor unasked, so its changes wait here. */
const unsaved = new Map<string | undefined, Partial<CategoryFields>>();

async function confirmDelete(id: string): Promise<boolean> {
  const confirmed = await ask({
    title: "Delete this category?",
    message: "Its pictures stay, and remain in All.",
    cancel: "Cancel",
    confirm: "Delete category only",
    destructive: true,
  });
  if (confirmed) await deleteRecord(id);
  return confirmed;
}

export function CategoryEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const categories = useBoard((board) => board.categories);
  const [initial] = useState(() => categories.find((category) => category.id === id) ?? BLANK);
  const [changes, setChanges] = useState(unsaved.get(id) ?? {});
  const { name, color, icon } = { ...initial, ...changes };
  const changed = name !== initial.name || color !== initial.color || icon !== initial.icon;
  const { problem, submit } = useSubmit(useLeaveGuard(changed, () => unsaved.delete(id)));
  const nameProblem = categoryNameProblem(name);

  function change(next: Partial<CategoryFields>): void {
    unsaved.set(id, { ...changes, ...next });
    setChanges({ ...changes, ...next });
  }

  async function save(): Promise<boolean> {
    // Counts as touching the name, which brings up its message.
    setChanges({ ...changes, name });
    if (nameProblem) return false;
    if (changed) await saveCategory(id, { name: tidyText(name), color, icon });
    unsaved.delete(id);
    return true;
  }

  return (
    <FormScreen
      title={id ? "Edit category" : "New category"}
      footer={<SaveBar problem={problem} onSave={() => submit(save)} />}
    >
      <View aria-hidden style={styles.preview}>
        <Chip name={tidyText(name) || "Category"} icon={icon} color={color} selected />
      </View>
      <Section title="Name">
        <Field
          name="Name"
          placeholder="Family, Food, Places…"
          value={name}
          onChangeText={(typed) => change({ name: typed })}
          problem={"name" in changes ? nameProblem : null}
        />
      </Section>
      <Section title="Color">
        <Wrap role="radiogroup" aria-label="Color">
          {Object.entries(CATEGORY_COLORS).map(([spoken, swatch]) => (
            <RoundButton
              key={swatch}
              role="radio"
              name={spoken}
              aria-checked={swatch === color}
              icon="checkmark"
              size={48}
              ground={swatch}
              color={swatch === color ? palette.white : "transparent"}
              onPress={() => change({ color: swatch })}
            />
          ))}
        </Wrap>
      </Section>
      <Section title="Icon">
        <Wrap role="radiogroup" aria-label="Icon">
          {(Object.entries(CATEGORY_ICONS) as [CategoryIcon, string][]).map(([key, spoken]) => (
            <RoundButton
              key={key}
              role="radio"
              name={spoken}
              aria-checked={key === icon}
              icon={key}
              size={48}
              ground={key === icon ? color : palette.field}
              color={key === icon ? palette.white : palette.charcoal}
              onPress={() => change({ icon: key })}
            />
          ))}
        </Wrap>
      </Section>
      {id && <Position id={id} among={categories} />}
      {id && <DeleteButton onPress={() => submit(() => confirmDelete(id))} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: "center", marginTop: 4 } });
