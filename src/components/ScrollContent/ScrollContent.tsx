import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { spacing } from '../../styles';
import { useBottomPadding } from '../Screen/useBottomPadding';
import { styles } from './styles';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling column with the screen margin and even gaps. */
export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: Props) {
  const bottomPadding = useBottomPadding(spacing.xl);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        bottomPadding,
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
