import type { ReactNode } from "react";
import { PageTitle } from "../../components/ui/PageTitle";
import { Screen } from "../../components/ui/Screen";
import { TopBar } from "../../components/ui/TopBar";

interface PreferenceEditorProps {
  title: string;
  description: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that edits one setting and saves each change at once. */
export function PreferenceEditor({
  title,
  description,
  headerAction,
  footer,
  children,
}: PreferenceEditorProps): ReactNode {
  return (
    <Screen header={<TopBar>{headerAction}</TopBar>} footer={footer}>
      <PageTitle title={title}>{description}</PageTitle>
      {children}
    </Screen>
  );
}
