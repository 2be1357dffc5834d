import { useEffect, useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Landscape } from "../../components/brand/Landscape";
import { Banner } from "../../components/ui/Banner";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useOverflowDivider } from "../../components/ui/useOverflowDivider";
import { goBack } from "../../navigation";
import type { TransactionOutcome } from "./entitlementStore";
import { OUTCOME_BANNERS } from "./paywallWording";

interface PaywallLayoutProps {
  title: string;
  /** Shown below the title until `outcome` replaces it. */
  introduction: string;
  outcome: TransactionOutcome | null;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title,
  introduction,
  outcome,
  headerAction,
  footer,
  children,
}: PaywallLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { dividerClass, scrollProps } = useOverflowDivider();
  const scrollViewRef = useRef<ScrollView>(null);

  // On a small phone the reader has scrolled past the outcome's position to reach the plans.
  useEffect(() => {
    if (outcome) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [outcome]);

  return (
    <View
      testID="paywall"
      className="flex-1 bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View
        className="flex-row items-center justify-between bg-accentAmberMuted pl-2 pr-gutter"
        style={{ paddingTop: insets.top + 8 }}
      >
        <IconButton label="Close" icon="close" onPress={goBack} />
        {headerAction}
      </View>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        contentContainerClassName="pb-4"
        {...scrollProps}
      >
        <View className="gap-1 px-gutter pb-16 pt-3">
          <Landscape accent="accentAmber" sun={{ size: 88, top: 30, right: 20 }} />
          <Text variant="overline" color="accentAmber">
            Premium
          </Text>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} className="mr-24">
            {title}
          </Text>
        </View>
        <View className="gap-3 px-gutter pt-3">
          {outcome ? (
            <Banner {...OUTCOME_BANNERS[outcome]} />
          ) : (
            <Text color="textMuted" className="pb-1">
              {introduction}
            </Text>
          )}
          {children}
        </View>
      </ScrollView>
      <View className={`gap-2 px-gutter pb-4 pt-2 ${dividerClass}`}>{footer}</View>
    </View>
  );
}
