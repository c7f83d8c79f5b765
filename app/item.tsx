import { screenOnDemand } from "@/components/ui/screenOnDemand";

export default screenOnDemand(
  async () => (await import("@/components/editor/ItemEditor")).ItemEditor,
);
