import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../ui/Logo';
import { HeaderTitle } from '../ui/ScreenFrame';
import { Row } from '../ui/Stacks';

/** The header of a screen that has no Back button. */
export function BrandHeader({ title }: { readonly title: string }): ReactElement {
  return (
    <Row isFlexible gap={10} style={styles.header}>
      <Logo size={30} />
      <HeaderTitle size="title" title={title} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingLeft: 8 } });
