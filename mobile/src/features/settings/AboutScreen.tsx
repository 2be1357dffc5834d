import Constants from "expo-constants";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Landscape } from "../../components/brand/Landscape";
import { Logo } from "../../components/brand/Logo";
import { Icon } from "../../components/ui/Icon";
import { IconBadge } from "../../components/ui/IconBadge";
import { ListGroup, SectionLabel } from "../../components/ui/ListGroup";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { TopBar } from "../../components/ui/TopBar";
import { Touchable } from "../../components/ui/Touchable";
import {
  ATTRIBUTIONS,
  LABEL_DATA_CREDIT,
  LIMITATIONS,
  LOCAL_DATA,
  SENT_DATA,
  type AboutTopic,
} from "./aboutContent";
import { useOpenUrl } from "../../useOpenUrl";

export function AboutScreen(): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Screen header={<TopBar />}>
      <View className="items-center gap-1 overflow-hidden rounded-card px-4 pb-14 pt-7">
        <Landscape accent="primary" hasForeground={false} />
        <View>
          <Logo width={84} />
        </View>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          Softspoken
        </Text>
        <Text variant="small" color="textMuted">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>

      <TopicSection title="Good to know" topics={LIMITATIONS} />
      <TopicSection title="What stays on your phone" topics={LOCAL_DATA} />
      <TopicSection title="What leaves your phone" topics={SENT_DATA} />

      <SectionLabel>With thanks to</SectionLabel>
      <ListGroup>
        {ATTRIBUTIONS.map(({ name, credit, url }) => (
          <Touchable
            key={name}
            role="link"
            label={`${name}. ${credit}`}
            onPress={() => openUrl(url)}
            className="flex-row items-center gap-3 py-3"
          >
            <View className="flex-1">
              <Text variant="bodyMedium">{name}</Text>
              <Text variant="small" color="textMuted">
                {credit}
              </Text>
            </View>
            <Icon name="open-outline" size={18} color="textMuted" />
          </Touchable>
        ))}
      </ListGroup>
      <Text variant="small" color="textMuted" className="px-1 pt-4">
        {LABEL_DATA_CREDIT}
      </Text>
    </Screen>
  );
}

function TopicSection({ title, topics }: { title: string; topics: AboutTopic[] }): ReactNode {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {topics.map((topic) => (
          <View key={topic.title} accessible className="flex-row gap-3 py-4">
            <IconBadge icon={topic.icon} accent={topic.accent} />
            <View className="flex-1 gap-0.5">
              <Text variant="bodyMedium">{topic.title}</Text>
              <Text variant="small" color="textMuted">
                {topic.text}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}
