export { Board as default } from "@/components/board/Board";
