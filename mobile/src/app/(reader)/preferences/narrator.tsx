export { NarratorScreen as default } from "../../../features/settings/NarratorScreen";
