import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./Card";
import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="overline" color="textMuted" className="px-1 pb-2 pt-6">
      {children}
    </Text>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
