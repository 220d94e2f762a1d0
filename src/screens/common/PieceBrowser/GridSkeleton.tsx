import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton/Skeleton';
import { radius } from '../../../styles';
import { useStyles } from './styles';

const ROW_COUNT = 3;

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {Array.from({ length: columnCount }, (_cell, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, styles.skeletonCell]}>
              <SkeletonBlock aspectRatio={0.74} borderRadius={radius.card} />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
