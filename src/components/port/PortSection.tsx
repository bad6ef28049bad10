import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../navigation/navigate';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconComponent } from '../ui/Icon';
import { Row } from '../ui/Stacks';

interface PortSectionProps {
  readonly icon: IconComponent;
  readonly title: string;
  readonly action: 'add' | 'edit';
  /** The accessible name of the Add or Edit button. */
  readonly actionLabel: string;
  readonly formHref: Href;
  readonly children: ReactNode;
}

export function PortSection({
  icon,
  title,
  action,
  actionLabel,
  formHref,
  children,
}: PortSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title}>
      <Row isWrapping gap={10} style={styles.header}>
        <Icon icon={icon} />
        <AppText role="heading" aria-level={2} font="semibold" style={styles.title}>
          {title}
        </AppText>
        <TextButton
          label={t(`common.${action}`)}
          accessibilityLabel={actionLabel}
          onPress={() => openScreen(formHref)}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends into the card's padding.
  header: { rowGap: 0, marginTop: -12, marginBottom: -6, marginRight: -4 },
  // At large text sizes, the button wraps below the title instead of squeezing it.
  title: { flexGrow: 1, flexBasis: '45%', paddingVertical: 6 },
});
