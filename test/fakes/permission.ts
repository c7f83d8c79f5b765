import { phone } from "./phone";

export async function getPermission(device) {
  const { allowed } = phone()[device];
  return { granted: allowed === true, canAskAgain: allowed !== false };
}

export async function requestPermission(device) {
  if (phone()[device].allowed === null) {
    phone()[device].allowed = await new Promise((answer) => phone().prompts.push(answer));
  }
  return getPermission(device);
}
