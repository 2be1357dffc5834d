export { ReaderLayout as default } from "../../features/shell/ReaderLayout";
