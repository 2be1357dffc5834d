export { SupportSheet as default } from "../../features/support/SupportSheet";
