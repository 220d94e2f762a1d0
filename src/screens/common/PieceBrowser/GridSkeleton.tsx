import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton/Skeleton';
import { radius } from '../../../styles';
import { useStyles } from './styles';

const ROW_COUNT = 3;

export function GridSkeleton({ columnCount }: { columnCount: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: ROW_COUNT * columnCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: `${Math.floor(10_000 / columnCount) / 100}%` },
          ]}>
          <SkeletonBlock aspectRatio={0.74} borderRadius={radius.card} />
        </View>
      ))}
    </Skeleton>
  );
}
