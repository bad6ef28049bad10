import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RackPath } from '../../store/model/paths';
import type { WorkRow, WorkStep } from '../../store/queries/work/workList';
import { useInventoryState } from '../../store/state/hooks';
import { joinDetails } from '../i18n/formatters';
import { AppText, Caption } from '../ui/AppText';
import { getCableFill } from '../ui/ColourDot';
import { Column, Row } from '../ui/Stacks';
import { useThemeColors } from '../ui/theme';
import { formatWorkStep } from './workText';

/** A cable's comment can be pages long; its port shows all of it. */
const MAX_DETAIL_LINE_COUNT = 5;

interface StepGroupProps {
  readonly label: string;
  readonly steps: readonly WorkStep[];
  readonly origin: RackPath;
  readonly color: 'warning' | 'accent';
}

function StepGroup({ label, steps, origin, color }: StepGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  if (steps.length === 0) return null;
  return (
    <Column gap={4}>
      <Caption font="semibold" color={color}>
        {label}
      </Caption>
      {steps.map((step) => {
        const { ports, instruction, details } = formatWorkStep(t, step, origin, lengthUnit);
        const fill = getCableFill(step.cable.colour, colors) ?? { backgroundColor: colors.border };
        return (
          <Row key={step.cable.id}>
            <View style={[styles.cable, fill]} />
            <Column isFlexible>
              <AppText size="small" font="mono">
                {ports}
              </AppText>
              <Caption numberOfLines={MAX_DETAIL_LINE_COUNT}>
                {joinDetails(instruction, details)}
              </Caption>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

/** What to unplug first, and then what to plug in. */
export function WorkSteps({ row }: { readonly row: WorkRow }): ReactElement {
  const { t } = useTranslation();
  const unplugLabel = t(row.kind === 'removal' ? 'work.unplug' : 'work.unplugFirst');
  return (
    <Column gap={8}>
      <StepGroup label={unplugLabel} steps={row.unplugSteps} origin={row.path} color="warning" />
      <StepGroup label={t('work.plugIn')} steps={row.plugSteps} origin={row.path} color="accent" />
    </Column>
  );
}

const styles = StyleSheet.create({
  cable: { alignSelf: 'stretch', width: 4, marginVertical: 2, borderRadius: 2 },
});
