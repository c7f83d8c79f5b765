export type Sum = readonly [number, number];

const LOWEST = 3;
const TERMS = 7;

/** Two terms from 3 to 9, with another total than the sum before. */
export function nextSum(previous: Sum | null, random: () => number): Sum {
  const all = Array.from({ length: TERMS * TERMS }, (_, index): Sum => [
    LOWEST + Math.floor(index / TERMS),
    LOWEST + (index % TERMS),
  ]);
  // Two-digit totals only, so that one stray key never passes.
  const fresh = all.filter(
    ([a, b]) => a + b > 11 && (!previous || a + b !== previous[0] + previous[1]),
  );
  return fresh[Math.floor(random() * fresh.length)]!;
}

/** Arabic-Indic, Persian, Devanagari and Bengali keypads type their own digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? character : String(code - zero);
}

export function solves([a, b]: Sum, typed: string): boolean {
  return Array.from(typed.normalize("NFKC").trim(), westernDigit).join("") === String(a + b);
}
