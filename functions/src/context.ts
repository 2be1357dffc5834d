import type { Adapters } from "./adapters";
import type { Options } from "./options";

/** The first parameter of every handler. */
export interface ServerContext extends Adapters {
  options: Options;
}
