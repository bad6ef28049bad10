import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Caption } from './AppText';
import { CARD_PADDING } from './Card';
import { Icon, type IconComponent } from './Icon';
import type { Tone } from './palette';
import { Column, Row } from './Stacks';
import { CARD_RADIUS, useThemeColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconComponent;
  readonly children?: ReactNode;
}

/** A tinted notice. One with the `error` tone is announced to screen readers. */
export function Banner({
  tone,
  title,
  message,
  icon = CircleAlert,
  children,
}: BannerProps): ReactElement {
  const backgroundColor = useThemeColors()[`${tone}Surface`];
  const alertProps = useAnnouncement(tone === 'error' ? title : undefined);
  return (
    <Row gap={12} style={[styles.banner, { backgroundColor }]}>
      <Icon icon={icon} size={22} color={tone} />
      <Column isFlexible gap={2}>
        <AppText {...alertProps} font="semibold" color={tone === 'error' ? tone : 'text'}>
          {title}
        </AppText>
        {!!message && <Caption>{message}</Caption>}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: CARD_PADDING, borderRadius: CARD_RADIUS },
});
