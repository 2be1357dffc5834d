import type { TextChange } from "@softspoken/domain";
import { Fragment, memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { ListGroup, SectionLabel } from "../../components/ui/ListGroup";
import { Text } from "../../components/ui/Text";
import { getDirectionStyle } from "../../components/ui/textDirection";
import { formatCount } from "../../formatCount";
import { compareWords } from "./compareWords";

/** Only the visible passages are compared, so a long article opens as fast as a short one. */
const PAGE_SIZE = 8;

const RUN_STYLES = {
  kept: { color: "text", className: "" },
  removed: { color: "textMuted", className: "line-through" },
  added: { color: "primary", className: "bg-primaryMuted" },
} as const;

const WordComparison = memo(function WordComparison({ original, rewrite }: TextChange): ReactNode {
  return (
    <View
      accessible
      testID="word-comparison"
      aria-label={`Original: ${original} Rewritten: ${rewrite}`}
      className="py-3.5"
    >
      <Text variant="quote" style={getDirectionStyle(original)}>
        {compareWords({ original, rewrite }).map(({ change, text }, index) => (
          <Fragment key={index}>
            {index > 0 && " "}
            <Text variant="quote" {...RUN_STYLES[change]}>
              {text}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
});

export function ChangeList({ changes }: { changes: TextChange[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageCount = Math.min(PAGE_SIZE, changes.length - visibleCount);
  return (
    <>
      <SectionLabel>What changed</SectionLabel>
      <ListGroup>
        {changes.slice(0, visibleCount).map(({ original, rewrite }, index) => (
          <WordComparison key={index} original={original} rewrite={rewrite} />
        ))}
        {nextPageCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={`Show ${formatCount(nextPageCount, "more change")}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            className="my-1"
          />
        )}
      </ListGroup>
    </>
  );
}
