import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RackPath } from '../../store/model/paths';
import type { WorkRow, WorkStep } from '../../store/queries/work/workList';
import { useInventoryState } from '../../store/state/hooks';
import { joinDetails } from '../i18n/formatters';
import { AppText, Caption } from '../ui/AppText';
import { ColourDot } from '../ui/ColourDot';
import { Column, Row } from '../ui/Stacks';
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
  const lengthUnit = useInventoryState((state) => state.settings.lengthUnit);
  if (steps.length === 0) return null;
  return (
    <Column gap={2}>
      <Row gap={6}>
        <Caption font="semibold" color={color}>
          {label}
        </Caption>
        {steps.map(({ cable }) => (
          <ColourDot key={cable.id} colour={cable.colour} size={10} />
        ))}
      </Row>
      {steps.map((step) => {
        const { ports, instruction, details } = formatWorkStep(t, step, origin, lengthUnit);
        return (
          <Column key={step.cable.id}>
            <AppText size="small" font="mono">
              {ports}
            </AppText>
            <Caption numberOfLines={MAX_DETAIL_LINE_COUNT}>
              {joinDetails(instruction, details)}
            </Caption>
          </Column>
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
