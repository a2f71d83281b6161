export { Missing as default } from "@/components/Missing";
