export { CategoryEditor as default } from "@/components/editor/CategoryEditor";
