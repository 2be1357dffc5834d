import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";
import { SystemTheme } from "../../theme/SystemTheme";

/** Replaces the root layout, so it brings its own theme. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SystemTheme preference="system">
      <Screen>
        <EmptyState
          icon="refresh-outline"
          accent="accentAmber"
          title="Something went wrong"
          message="Your check-ins and reflections are safe on this phone."
          action={{ label: "Restart Softspoken", onPress: () => void retry() }}
        />
      </Screen>
    </SystemTheme>
  );
}

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="file-tray-outline"
        accent="accentAmber"
        title="We couldn’t open your data"
        message="Your phone’s storage didn’t respond. Free some space, then try again."
        action={{ label: "Try again", onPress: onRetry }}
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        accent="accentBlue"
        title="There’s nothing here"
        message="That link doesn’t lead to a page in Softspoken."
        action={{ label: "Go to the start", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
