declare module "libheif-js/libheif-wasm/libheif-bundle.js" {
  interface HeifImage {
    is_primary(): boolean;
    get_width(): number;
    get_height(): number;
    display<T>(target: T, done: (filled: T | null) => void): void;
  }

  export default function load(): Promise<{
    HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] };
  }>;
}
