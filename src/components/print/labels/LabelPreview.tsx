import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Path, Svg, Text } from 'react-native-svg';
import type { PanelPath } from '../../../store/model/paths';
import type { LabelOptions } from '../../../store/model/printOptions';
import { useInventoryQuery } from '../../../store/state/hooks';
import { formatList, joinDetails } from '../../i18n/formatters';
import { Field } from '../../ui/Field';
import { useFontFamilies } from '../../ui/fonts';
import { CARD_RADIUS } from '../../ui/theme';
import { getPageLayout } from '../document/pageLayout';
import { PRINT_COLORS } from '../document/renderDocument';
import { usePaperSize } from '../usePaperSize';
import { CUT_MARK_MARGIN, type LabelStrip, layOutStrips } from './layOutStrips';

const POINTS_PER_MM = 4;

/** Text is positioned in points, because Android draws glyphs of a few units imprecisely. */
function StripDrawing({ strip }: { readonly strip: LabelStrip }): ReactElement {
  const fontFamilies = useFontFamilies();
  const origin = -CUT_MARK_MARGIN * POINTS_PER_MM;
  const width = strip.width * POINTS_PER_MM - 2 * origin;
  const height = strip.height * POINTS_PER_MM - 2 * origin;
  return (
    <Svg width={width} height={height} viewBox={[origin, origin, width, height].join(' ')}>
      <Path
        d={strip.outline}
        transform={`scale(${POINTS_PER_MM})`}
        stroke={PRINT_COLORS.controlBorder}
        strokeWidth={1 / POINTS_PER_MM}
      />
      {strip.lines.map(({ text, centreX, baselineY, fontSize, isBold }, index) => (
        <Text
          key={index}
          x={centreX * POINTS_PER_MM}
          y={baselineY * POINTS_PER_MM}
          fontSize={fontSize * POINTS_PER_MM}
          fontFamily={isBold ? fontFamilies.semibold : fontFamilies.regular}
          textAnchor="middle"
          fill={PRINT_COLORS.text}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

interface LabelPreviewProps {
  readonly path: PanelPath;
  readonly options: LabelOptions;
}

/** Shows the first strip of a panel, on white paper in both themes. */
export function LabelPreview({ path, options }: LabelPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { contentWidthMm } = getPageLayout(usePaperSize(), 'landscape');
  const [strip] = useInventoryQuery(layOutStrips, path, options, contentWidthMm);
  if (!strip) return null;
  const name = joinDetails(path.panel.name, strip.portRange);
  const texts = strip.lines.map(({ text }) => text);
  return (
    <Field label={t('print.labels.preview', { name })} hint={t('print.labels.rulerHint')}>
      <ScrollView horizontal persistentScrollbar tabIndex={0} style={styles.paper}>
        <View accessible role="img" aria-label={formatList(t, texts)}>
          <StripDrawing strip={strip} />
        </View>
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexGrow: 0,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: PRINT_COLORS.border,
    backgroundColor: PRINT_COLORS.surface,
  },
});
