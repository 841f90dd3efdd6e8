import type { ReactElement, ReactNode } from 'react';

import { Columns } from '../components/Columns';
import { StackScreen } from '../components/StackScreen';
import { useWindowLayout } from '../components/useWindowLayout';

interface FileStepScreenProps {
  title: string;
  summary: ReactNode;
  /** Below `summary` on a two-column window, and otherwise pinned in the footer. */
  button: ReactNode;
  /** The details. */
  children: ReactNode;
}

export function FileStepScreen({
  title,
  summary,
  button,
  children,
}: FileStepScreenProps): ReactElement {
  const { isTwoColumn } = useWindowLayout();
  return (
    <StackScreen
      title={title}
      parentHref="/settings"
      wide
      footer={isTwoColumn ? undefined : button}
    >
      <Columns
        start={
          <>
            {summary}
            {isTwoColumn && button}
          </>
        }
        end={children}
      />
    </StackScreen>
  );
}
