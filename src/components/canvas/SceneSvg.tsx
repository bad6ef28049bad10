import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { useFontFamilies } from '../ui/fonts';
import type { Scene } from './scene/buildScene';
import type { ScenePath, SceneText } from './scene/SceneBuilder';

const PathElement = memo(function PathElement({
  testID,
  pathData,
  fill = 'none',
  stroke,
  strokeWidth,
  dashLength,
}: Omit<ScenePath, 'key'> & { readonly testID: string }): ReactElement {
  return (
    <Path
      testID={testID}
      d={pathData}
      fill={fill}
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeDasharray={dashLength && [dashLength, dashLength]}
    />
  );
});

const TextElement = memo(function TextElement({
  text,
  font,
  isCentred,
  ...textProps
}: Omit<SceneText, 'key'>): ReactElement {
  return (
    <Text
      {...textProps}
      fontFamily={useFontFamilies()[font]}
      textAnchor={isCentred ? 'middle' : undefined}
    >
      {text}
    </Text>
  );
});

export const SceneSvg = memo(function SceneSvg({ scene }: { readonly scene: Scene }): ReactElement {
  const { x, y, width, height } = scene.viewBox;
  return (
    <Svg testID="canvas-drawing" width={width} height={height}>
      {/* On every platform, a change of `viewBox` would lay out all text again. */}
      <G transform={`translate(${-x} ${-y})`}>
        {scene.paths.map(({ key, ...path }) => (
          <PathElement key={key} testID={key} {...path} />
        ))}
        {scene.texts.map(({ key, ...text }) => (
          <TextElement key={key} {...text} />
        ))}
      </G>
    </Svg>
  );
});
