/** An error whose message is written for the caregiver. */
export class Problem extends Error {}

const DISK_FULL = /quota|ENOSPC|no space|enough space|out of space|disk.*full|SQLITE_FULL/i;

export function isDiskFull(error: unknown): boolean {
  return DISK_FULL.test(String(error));
}

export function explain(error: unknown): string {
  if (error instanceof Problem) return error.message;
  if (isDiskFull(error)) return "This device is out of space. Free some space, then try again.";
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
