export const palette = {
  cream: "#FFFCF5",
  white: "#FFFFFF",
  field: "#F4F2ED",
  stone: "#EAE8E3",
  edge: "#D0CDC6",
  outline: "#85827C",
  muted: "#5F5C58",
  charcoal: "#3E3C3C",
  ink: "#1E1E1E",
  // White on coral or blue is under 3:1, so both carry ink.
  coral: "#FF9191",
  blue: "#6198FF",
  highlight: "#1F5FD6",
  danger: "#C62F3E",
  noticeGround: "#FFF3D6",
  dangerGround: "#FFF1F1",
  frosted: "rgba(255, 255, 255, 0.9)",
  scrim: "rgba(30, 30, 30, 0.55)",
} as const;

export const typefaces = {
  regular: "Montserrat-Medium",
  bold: "Montserrat-Bold",
  label: "Pretendard-SemiBold",
} as const;

export const radii = { control: 12, card: 16, pill: 999 } as const;

/** Forms stay this narrow on tablets, so that one thumb can reach across them. */
export const FORM_WIDTH = 560;
