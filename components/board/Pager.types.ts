import type { ReactNode } from "react";

export interface PagerProps {
  page: number;
  pageCount: number;
  /** Called only for the open page and its neighbours. */
  renderPage(page: number): ReactNode;
}
