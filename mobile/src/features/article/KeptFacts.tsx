import { truncateCharacters, type Fact } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/ui/Button";
import { Chip } from "../../components/ui/Chip";
import { Icon } from "../../components/ui/Icon";
import { SectionLabel } from "../../components/ui/ListGroup";

const MAX_LABEL_LENGTH = 40;

const GROUPS: { title: string; kinds: Fact["kind"][]; collapsedCount: number }[] = [
  { title: "Numbers", kinds: ["number"], collapsedCount: 8 },
  { title: "Names and dates", kinds: ["name", "date"], collapsedCount: 8 },
  { title: "Quotes", kinds: ["quote"], collapsedCount: 3 },
];

function formatFact({ kind, text }: Fact): string {
  if (kind !== "quote") return text;
  const opening = truncateCharacters(text, MAX_LABEL_LENGTH);
  return opening === text ? `“${text}”` : `“${opening.replace(/[,.;:]?\s+\S*$/, "")}…”`;
}

interface FactGroupProps {
  title: string;
  facts: Fact[];
  collapsedCount: number;
}

function FactGroup({ title, facts, collapsedCount }: FactGroupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (facts.length === 0) return null;
  const visibleFacts = isExpanded ? facts : facts.slice(0, collapsedCount);
  const hiddenCount = facts.length - visibleFacts.length;
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <View className="flex-row flex-wrap items-center gap-2">
        {visibleFacts.map((fact) => (
          <Chip
            key={fact.text}
            label={formatFact(fact)}
            leading={<Icon name="checkmark" size={15} color="primary" />}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={`${hiddenCount} more`}
            hint={`Shows all the ${title.toLowerCase()}`}
            onPress={() => setIsExpanded(true)}
            className="px-2"
          />
        )}
      </View>
    </View>
  );
}

export function KeptFacts({ facts }: { facts: Fact[] }): ReactNode {
  return GROUPS.map(({ kinds, ...group }) => (
    <FactGroup
      key={group.title}
      {...group}
      facts={facts.filter((fact) => kinds.includes(fact.kind))}
    />
  ));
}
