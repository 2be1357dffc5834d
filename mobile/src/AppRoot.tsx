import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { ServicesContext } from "./services/ServicesContext";
import type { Services } from "./services/types";
import "./theme/global.css";

const routeContext = require.context("./app", true, /\.tsx$/);

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
