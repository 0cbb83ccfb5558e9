import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { layout } from '../../styles/layout';

/** Scrolling content with the page margin and the gap between cards. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layout.contentWidth,
        layout.scrollContent,
        contentContainerStyle,
      ]}
      {...scrollProps}
    />
  );
}
