export { MutedWordsScreen as default } from "../../../features/settings/MutedWordsScreen";
