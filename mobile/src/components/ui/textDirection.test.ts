import { expect, it } from "vitest";
import { getDirectionStyle } from "./textDirection";

it.each(["عاصفة تضرب الميناء", "“12 בתים” ניזוקו", "🌧️ عاصفة"])(
  "aligns %s to the right",
  (text) => {
    expect(getDirectionStyle(text)).toEqual({ writingDirection: "rtl", textAlign: "right" });
  },
);

it.each(["The word سلام means peace", "2027", ""])("leaves “%s” at the default", (text) => {
  expect(getDirectionStyle(text)).toBeUndefined();
});
