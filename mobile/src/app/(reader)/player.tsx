export { PlayerSheet as default } from "../../features/player/PlayerSheet";
