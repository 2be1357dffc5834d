export { ReflectionSheet as default } from "../../../features/reflection/ReflectionSheet";
