import { Redirect } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { Field } from "@/components/ui/Field";
import { FormScreen } from "@/components/ui/FormScreen";
import { Section } from "@/components/ui/Section";
import { type Draft, hasChanges } from "@/lib/model/draft";
import { labelProblem } from "@/lib/model/text";
import { isAwaitingRoom, useAwaitingRoom } from "@/stores/awaitingRoom";
import { deleteRecord } from "@/stores/board";
import { discardDraft, editDraft, saveDraft } from "@/stores/draft";
import { cancelPhotoWork, usePhotoWork } from "@/stores/draftPhoto";
import { currentDraft, useDraft } from "@/stores/draftState";
import { displacedVoice, stopRecording, useRecorder } from "@/stores/draftVoice";
import { announceFailure, ask } from "@/stores/messages";
import { useOpenItems } from "@/stores/view";

import { CategoryChoice } from "./CategoryChoice";
import { DeleteButton } from "./DeleteButton";
import { PhotoPanel } from "./PhotoPanel";
import { Position } from "./Position";
import { SaveBar } from "./SaveBar";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSubmit } from "./useSubmit";
import { VoicePanel } from "./VoicePanel";

export function ItemEditor(): ReactElement {
  const draft = useDraft((state) => state.draft);
  // The last draft stays on screen while the editor slides away.
  const [shown, setShown] = useState(draft);
  if (draft && draft !== shown) setShown(draft);
  return shown ? <ItemForm draft={shown} changed={hasChanges(draft)} /> : <Redirect href="/" />;
}

async function abandonDraft(): Promise<void> {
  cancelPhotoWork();
  void stopRecording();
  await discardDraft().catch(announceFailure);
}

/** A take that the caregiver neither ended nor played may have been started by accident. */
async function mayReplaceVoice(): Promise<boolean> {
  const draft = currentDraft();
  if (!draft?.content.voice || !displacedVoice(draft) || useRecorder.getState().intended)
    return true;
  return ask({
    title: "Replace the saved recording?",
    message: "You have not played the new one. The earlier recording cannot be brought back.",
    cancel: "Not yet",
    confirm: "Replace",
    destructive: true,
  });
}

async function save(): Promise<boolean> {
  if (!(await stopRecording()) || !(await mayReplaceVoice())) return false;
  await saveDraft();
  return true;
}

async function confirmDelete(itemId: string): Promise<boolean> {
  const confirmed = await ask({
    title: "Delete this picture?",
    message: "Its photo and recording cannot be brought back. Later pictures move up one place.",
    cancel: "Cancel",
    confirm: "Delete picture",
    destructive: true,
  });
  if (confirmed) await deleteRecord(itemId).then(abandonDraft);
  return confirmed;
}

function ItemForm({ draft, changed }: { draft: Draft; changed: boolean }): ReactElement {
  const { itemId, content, initial } = draft;
  const photoBusy = usePhotoWork((work) => work.stage !== "idle");
  const recording = useRecorder((recorder) => recorder.stage !== "idle");
  const micHeld = useRecorder((recorder) => recorder.held);
  const awaitingRoom = useAwaitingRoom(isAwaitingRoom);
  const neighbours = useOpenItems();
  const { problem, submit } = useSubmit(
    useLeaveGuard(changed || photoBusy || recording || awaitingRoom, abandonDraft),
  );
  const isNew = initial.photo === null;
  const tooLong = labelProblem(content.label);

  useEffect(() => () => usePhotoWork.setState({ problem: null }), []);

  return (
    <FormScreen
      title={isNew ? "New picture" : "Edit picture"}
      footer={<SaveBar problem={problem} disabled={photoBusy} onSave={() => submit(save)} />}
      // Scrolling would take over a drifting thumb, and end the take in mid-word.
      scrollEnabled={!micHeld}
    >
      <PhotoPanel draft={draft} />
      <VoicePanel draft={draft} />
      <Section title="Label">
        <Field
          name="Label"
          placeholder="Optional"
          value={content.label}
          onChangeText={(label) => editDraft({ label })}
          problem={tooLong}
        />
      </Section>
      <CategoryChoice chosenIds={content.categoryIds} />
      {!isNew && <Position id={itemId} among={neighbours} />}
      {!isNew && <DeleteButton onPress={() => submit(() => confirmDelete(itemId))} />}
    </FormScreen>
  );
}
