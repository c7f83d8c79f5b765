/** Only a browser takes a swipe as a wish to leave. */
export function ignoreStraySwipes(): void {}
