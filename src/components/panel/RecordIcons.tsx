import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PORT_ICON_SIZE, PORT_ICONS } from '../port/portIcons';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stacks';

interface RecordIconsProps {
  readonly hasSource: boolean;
  readonly hasDestination: boolean;
  readonly isPatched: boolean;
}

interface RecordIconProps {
  readonly name: keyof typeof PORT_ICONS;
  readonly isRecorded: boolean;
}

function RecordIcon({ name, isRecorded }: RecordIconProps): ReactElement {
  return (
    <Icon icon={PORT_ICONS[name]} size={PORT_ICON_SIZE} color={isRecorded ? 'text' : 'border'} />
  );
}

/** Shows which records a port has. */
export function RecordIcons({
  hasSource,
  hasDestination,
  isPatched,
}: RecordIconsProps): ReactElement {
  return (
    <Row gap={5} style={styles.icons}>
      <RecordIcon name="source" isRecorded={hasSource} />
      <RecordIcon name="destination" isRecorded={hasDestination} />
      <RecordIcon name="patch" isRecorded={isPatched} />
    </Row>
  );
}

const styles = StyleSheet.create({ icons: { marginTop: 2 } });
