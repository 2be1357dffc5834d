export { EditEntrySheet as default } from "../../../features/patterns/EditEntrySheet";
