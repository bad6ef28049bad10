import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { type IconComponent, IconTile } from './Icon';
import type { Tone } from './palette';
import { Column } from './Stacks';

interface EmptyStateProps {
  readonly icon: IconComponent;
  readonly tone?: Tone;
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap={8} style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText
        role="heading"
        aria-level={2}
        size="heading"
        font="semibold"
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <Column gap={8} style={styles.buttons}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 360,
    padding: 16,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: 8 },
  buttons: { alignSelf: 'stretch', marginTop: 12 },
});
