export { RegionScreen as default } from "../../../features/settings/RegionScreen";
