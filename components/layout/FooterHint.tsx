import type { ReactElement } from 'react';
import { AppText } from '../AppText';

/** The reason why the action beside it is disabled. */
export function FooterHint({ text }: { text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="warning"
      aria-live="polite"
      maxFontSizeMultiplier={1.4}
      testID="footer-hint"
    >
      {text}
    </AppText>
  );
}
