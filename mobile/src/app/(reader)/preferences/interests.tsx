export { InterestsScreen as default } from "../../../features/settings/InterestsScreen";
