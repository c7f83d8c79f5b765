import type { Size } from "@/lib/model/geometry";

export interface PhotoProps {
  uri: string;
  size: Size;
  onError(): void;
}
