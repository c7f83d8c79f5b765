import type { ReactElement } from "react";

import { Row } from "@/components/ui/Row";

import { BackupBanner } from "./BackupBanner";

export function BackupSection(): ReactElement {
  return (
    <>
      <Row label="Status" value="Unavailable" />
      <BackupBanner compact={false} />
    </>
  );
}
