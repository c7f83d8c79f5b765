import { switchPhone } from "./fakes/phone";

jest.mock("expo-file-system", () => require("./fakes/fileSystem"));
jest.mock("@react-native-async-storage/async-storage", () => require("./fakes/asyncStorage"));
jest.mock("expo-network", () => require("./backup/network"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

beforeEach(() => {
  switchPhone();
});
