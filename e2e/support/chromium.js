const { existsSync } = require("node:fs");
const { delimiter, join } = require("node:path");

exports.chromiumOnPath = () =>
  process.env.PATH.split(delimiter)
    .flatMap((folder) => ["chromium", "chromium-browser"].map((name) => join(folder, name)))
    .find((path) => existsSync(path));

/** Playwright's options for a quiet Chromium with a fake camera and microphone. */
exports.launchOptions = (...args) => ({
  executablePath: exports.chromiumOnPath(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-quic",
    "--use-fake-device-for-media-stream",
    ...args,
  ],
});
