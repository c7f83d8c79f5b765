/** Each reaches 4.5:1 against white and cream. Stored in records: add, never change. */
export const CATEGORY_COLORS = {
  Blue: "#1F5FD6",
  Green: "#17753F",
  Red: "#C62F3E",
  Orange: "#B4500A",
  Purple: "#7239C4",
  Pink: "#BD2779",
  Teal: "#08727A",
  Gold: "#856500",
  Brown: "#774526",
  Navy: "#1D2F6F",
  Olive: "#566B12",
  Grey: "#53565C",
} as const;

/** Ionicons keys with their spoken names. Stored in records: add, never change. */
export const CATEGORY_ICONS = {
  home: "House",
  people: "People",
  restaurant: "Food",
  cafe: "Drink",
  happy: "Feelings",
  heart: "Heart",
  "extension-puzzle": "Toys",
  football: "Ball",
  "musical-notes": "Music",
  tv: "Television",
  book: "Book",
  school: "School",
  paw: "Animals",
  car: "Car",
  sunny: "Sun",
  bed: "Bed",
  water: "Water",
  shirt: "Clothes",
  medkit: "Health",
  body: "Body",
  cart: "Shopping",
  chatbubble: "Talk",
  location: "Places",
  star: "Star",
} as const;

export type CategoryIcon = keyof typeof CATEGORY_ICONS;
