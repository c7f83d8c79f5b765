import { CATEGORY_COLORS } from "./categories";
import { palette } from "./theme";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const GROUNDS = {
  ink: ["cream", "white", "field", "stone", "coral", "blue", "noticeGround", "dangerGround"],
  muted: ["cream", "white", "field", "stone"],
  highlight: ["cream", "white", "noticeGround", "dangerGround"],
  danger: ["cream", "white", "dangerGround"],
  white: ["ink", "charcoal", "highlight", "danger"],
  stone: ["charcoal"],
};
const colors = { ...palette, ...CATEGORY_COLORS };

it.each([
  ...Object.entries(GROUNDS).flatMap(([text, grounds]) => grounds.map((ground) => [text, ground])),
  ...Object.keys(CATEGORY_COLORS).flatMap((swatch) => [
    [swatch, "white"],
    [swatch, "cream"],
  ]),
])("%s and %s reach 4.5:1", (text, ground) => {
  const [dark, light] = [luminance(colors[text]), luminance(colors[ground])].sort((a, b) => a - b);
  expect((light + 0.05) / (dark + 0.05)).toBeGreaterThanOrEqual(4.5);
});
