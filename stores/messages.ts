import { create } from "zustand";

import { explain } from "@/lib/model/problem";

export interface Question {
  title: string;
  message: string;
  confirm: string;
  /** The safe answer, also given by dismissing. Leave it out for a plain notice. */
  cancel?: string;
  destructive?: boolean;
}

interface MessagesState {
  toast: { text: string } | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
}

export const useMessages = create<MessagesState>(() => ({ toast: null, question: null }));

export function announce(text: string): void {
  useMessages.setState({ toast: { text } });
}

export function announceFailure(error: unknown): void {
  announce(explain(error));
}

export function dismissQuestion(): void {
  useMessages.getState().question?.answer(false);
}

export function ask(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useMessages.setState({ question: null });
      resolve(confirmed);
    };
    useMessages.setState({ question: { ...question, answer } });
  });
}
