import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PatchCable, Termination } from '../../store/model/records';
import { formatColour } from '../i18n/formatters';
import type en from '../i18n/locales/en.json';
import { AppText, Caption } from '../ui/AppText';
import { ColourDot } from '../ui/ColourDot';
import { Row } from '../ui/Stacks';

type FieldName = keyof typeof en.common.fields & (keyof Termination | keyof PatchCable);

const IDENTIFIER_FIELDS: readonly FieldName[] = [
  'device',
  'devicePort',
  'cableId',
  'externalLabel',
];

interface FieldGridProps {
  readonly fields: readonly FieldName[];
  readonly values: Partial<Record<FieldName, string>>;
}

/** Shows those of `fields` that have a value, in two columns. A long value takes both. */
export function FieldGrid({ fields, values }: FieldGridProps): ReactElement | null {
  const { t } = useTranslation();
  if (!fields.some((field) => values[field])) return null;
  return (
    <View style={styles.grid}>
      {fields.map((field) => {
        const value = values[field];
        if (!value) return null;
        return (
          <View key={field} style={styles.field}>
            <Caption>{t(`common.fields.${field}`)}</Caption>
            <Row gap={6}>
              {field === 'colour' && <ColourDot colour={value} />}
              <AppText
                selectable
                font={IDENTIFIER_FIELDS.includes(field) ? 'mono' : 'regular'}
                style={styles.value}
              >
                {field === 'colour' ? formatColour(t, value) : value}
              </AppText>
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  field: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
  value: { flexShrink: 1 },
});
