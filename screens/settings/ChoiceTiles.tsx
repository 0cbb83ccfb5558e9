import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../theme';

interface ChoiceTilesProps<Value extends string> {
  title: string;
  choices: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
  /** Each tile gets `<testID>-<value>`. */
  testID: string;
}

/** A titled radio group. */
export function ChoiceTiles<Value extends string>({
  title,
  choices,
  value,
  onChange,
  testID,
}: ChoiceTilesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} style={layout.buttonRow}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              aria-label={choice.label}
              onPress={() => onChange(choice.value)}
              style={[styles.tile, isSelected && styles.selectedTile]}
              testID={`${testID}-${choice.value}`}
            >
              <Icon
                name={choice.icon}
                size={22}
                color={isSelected ? 'primary' : 'muted'}
              />
              <AppText
                variant="chip"
                color={isSelected ? 'primary' : 'text'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {choice.label}
              </AppText>
              {isSelected && (
                <View style={styles.checkmark}>
                  <Icon name="checkmark-circle" size={16} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  checkmark: { position: 'absolute', top: 6, right: 6 },
}));
