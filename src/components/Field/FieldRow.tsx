import { Children, type PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from './styles';

const MIN_FIELD_WIDTH = 130;

/** Fields side by side. They stack when large text leaves them no room. */
export function FieldRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.rowItem, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}
