import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { LOGO_MARK } from './logoMark';
import { THEME_COLORS } from './palette';

const { accent, onAccent } = THEME_COLORS.light;
const PLUG_PROPS = { d: LOGO_MARK.plugPath, fill: onAccent, fillRule: 'evenodd' } as const;

export function Logo({ size }: { readonly size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_MARK.size} ${LOGO_MARK.size}`}>
        <Rect
          width={LOGO_MARK.size}
          height={LOGO_MARK.size}
          rx={LOGO_MARK.cornerRadius}
          fill={accent}
        />
        <Path
          d={LOGO_MARK.cablePath}
          fill="none"
          stroke={onAccent}
          strokeWidth={LOGO_MARK.cableWidth}
        />
        <Path {...PLUG_PROPS} />
        <Path {...PLUG_PROPS} transform={LOGO_MARK.secondPlugTransform} />
      </Svg>
    </View>
  );
}
