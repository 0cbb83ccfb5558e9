import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PINNED_FONT_SCALE } from '../../theme';
import { AppText } from '../AppText';

interface FooterHintProps {
  text: string;
  color?: 'warning' | 'error';
  /** False for text that changes every second, which a screen reader would keep announcing. */
  isLive?: boolean;
  testID?: string;
}

/** The reason why the action beside it is disabled or has failed. */
export function FooterHint({
  text,
  color = 'warning',
  isLive = true,
  testID = 'footer-hint',
}: FooterHintProps): ReactElement {
  return (
    <View aria-live={isLive ? 'polite' : 'off'}>
      <AppText
        variant={color === 'error' ? 'label' : 'caption'}
        color={color}
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        testID={testID}
      >
        {text}
      </AppText>
    </View>
  );
}
