export { ItemEditor as default } from "@/components/editor/ItemEditor";
