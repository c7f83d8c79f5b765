export { PhotoReframe as default } from "@/components/capture/PhotoReframe";
