import { execSync } from "node:child_process";

import { chromiumOnPath } from "./chromium.js";

if (!chromiumOnPath())
  execSync("npx playwright install --with-deps chromium", { stdio: "inherit" });
