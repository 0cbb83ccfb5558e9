import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'completed' | 'current' | 'upcoming' | 'failed';
}

export function Timeline({
  steps,
  testID,
}: {
  steps: TimelineStep[];
  testID?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card} testID={testID}>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <View accessible key={index} style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.halo,
                  step.state === 'current' && styles.currentHalo,
                ]}
              >
                <View
                  style={[
                    styles.dot,
                    step.state === 'upcoming' && styles.upcomingDot,
                    step.state === 'failed' && styles.failedDot,
                  ]}
                />
              </View>
              {nextStep && (
                <View
                  style={[
                    styles.connector,
                    nextStep.state === 'upcoming' && styles.upcomingConnector,
                  ]}
                />
              )}
            </View>
            <View style={[layout.fill, nextStep && styles.spaced]}>
              <AppText
                variant="subheading"
                color={step.state === 'upcoming' ? 'muted' : 'text'}
              >
                {step.title}
              </AppText>
              {step.detail ? (
                <AppText variant="caption" color="muted">
                  {step.detail}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.lg },
  step: { flexDirection: 'row', gap: 10 },
  spaced: { paddingBottom: spacing.lg },
  rail: { alignItems: 'center' },
  halo: { padding: spacing.xs, borderRadius: radii.pill },
  currentHalo: { backgroundColor: colors.primaryTint },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  upcomingDot: {
    backgroundColor: colors.surface,
    borderWidth: 2,
    borderColor: colors.border,
  },
  failedDot: { backgroundColor: colors.error },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: -2,
    backgroundColor: colors.primary,
  },
  upcomingConnector: { backgroundColor: colors.border },
}));
