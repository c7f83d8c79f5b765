export { SettingsForm as default } from "@/components/settings/SettingsForm";
