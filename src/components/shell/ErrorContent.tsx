import type { ReactElement } from 'react';
import { Caption, ENGLISH_TEXT_PROPS } from '../ui/AppText';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import type { IconComponent } from '../ui/Icon';
import { ScrollContent } from '../ui/ScreenContent';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ErrorContentProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly message: string;
  /** Untranslated text that the user can copy into a bug report. */
  readonly details: string;
}

export function ErrorContent({ details, ...stateProps }: ErrorContentProps): ReactElement {
  useAnnouncement(stateProps.title);
  return (
    <ScrollContent>
      <EmptyState {...stateProps} tone="error">
        <Card tabIndex={0}>
          <Caption selectable font="mono" {...ENGLISH_TEXT_PROPS}>
            {details}
          </Caption>
        </Card>
      </EmptyState>
    </ScrollContent>
  );
}
