export { DetailsSheet as default } from "../../../features/article/DetailsSheet";
