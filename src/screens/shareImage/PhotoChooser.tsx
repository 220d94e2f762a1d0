import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import type { DisplayPhoto } from '../../types/piece';
import { CachedPhoto } from '../common/CachedPhoto';
import { useStyles } from './styles';

interface Props {
  photos: DisplayPhoto[];
  selectedIndex: number;
  onSelect: (photoIndex: number) => void;
}

export function PhotoChooser({ photos, selectedIndex, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('shareImage.choosePhoto')}
      style={styles.chooser}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={t('photos.position', {
            position: index + 1,
            total: photos.length,
          })}
          onPress={() => onSelect(index)}
          style={[
            styles.option,
            index === selectedIndex && styles.selectedOption,
          ]}>
          <CachedPhoto
            photo={photo}
            scope="own"
            fallback={<Icon icon={ImageOff} color="textSecondary" />}
          />
        </Touchable>
      ))}
    </View>
  );
}
