import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PATH_SEPARATOR } from '../../store/model/paths';
import type { HierarchyRecord } from '../../store/model/records';
import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stacks';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const LEVEL_FIELDS = ['building', 'room', 'rack', 'panel'] as const;

interface PathBarProps {
  /** Building first. */
  readonly path: readonly HierarchyRecord[];
  /** The index of the level whose choices are listed. */
  readonly listedLevel?: number;
  readonly onToggleLevel: (level: number) => void;
}

export function PathBar({ path, listedLevel, onToggleLevel }: PathBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const activeLevel = listedLevel ?? path.length - 1;
  return (
    <Row isWrapping gap={0} style={styles.bar}>
      {LEVEL_FIELDS.map((field, level) => {
        const name = path[level]?.name;
        if (name === undefined) return null;
        return (
          <Row key={field} gap={0} style={styles.shrinkable}>
            <Touchable
              aria-label={t('portForms.picker.level', { level: t(`common.fields.${field}`), name })}
              aria-expanded={level === listedLevel}
              onPress={() => onToggleLevel(level)}
              style={styles.shrinkable}
            >
              <Row gap={2} style={[styles.name, level === activeLevel && styles.activeName]}>
                <AppText
                  size="small"
                  font="medium"
                  color="accent"
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={styles.shrinkable}
                >
                  {name}
                </AppText>
                {level === activeLevel && <Icon icon={ChevronDown} size={16} color="accent" />}
              </Row>
            </Touchable>
            {level < path.length - 1 && <Caption aria-hidden>{PATH_SEPARATOR.trim()}</Caption>}
          </Row>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: 10 },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
  name: { justifyContent: 'center', paddingHorizontal: 4, paddingVertical: 3, borderRadius: 6 },
  activeName: { marginHorizontal: 4, paddingLeft: 8, backgroundColor: colors.accentSurface },
}));
