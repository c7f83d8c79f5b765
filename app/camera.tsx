export { PhotoCapture as default } from "@/components/capture/PhotoCapture";
