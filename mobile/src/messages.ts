/** Wording that more than one screen shows. */
export const MESSAGES = {
  busy: "Busy, try in a minute.",
  unreachable: "We couldn’t reach Softspoken. Check your connection and try again.",
  saveFailed: "That wasn’t saved. Free some space on your phone and try again.",
};
