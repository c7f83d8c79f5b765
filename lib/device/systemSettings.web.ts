/** No page may open the browser's settings. */
export async function openSystemSettings(): Promise<boolean> {
  return false;
}

export const SETTINGS_DIRECTIONS =
  "Select the icon beside this page's address, allow the camera and microphone, then reload. Your unsaved picture is kept.";
