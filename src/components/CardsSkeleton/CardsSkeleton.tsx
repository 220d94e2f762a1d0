import { radius } from '../../styles';
import { Skeleton, SkeletonBlock } from '../Skeleton/Skeleton';
import { styles } from './styles';

/** A column of loading cards, one for each of `heights`. */
export function CardsSkeleton({ heights }: { heights: number[] }) {
  return (
    <Skeleton style={styles.column}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={radius.card} />
      ))}
    </Skeleton>
  );
}
