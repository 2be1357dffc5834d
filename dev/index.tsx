import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { AppRoot } from "../mobile/src/AppRoot";
import { TestStoreDialog } from "./app/billing/TestStoreDialog";
import { AudioHost, services } from "./app/services";

function DevelopmentApp(): ReactNode {
  return (
    <>
      <AppRoot services={services} />
      <AudioHost />
      <TestStoreDialog />
    </>
  );
}

registerRootComponent(DevelopmentApp);
