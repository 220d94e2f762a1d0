import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import type { DisplayPiece } from '../../types/piece';
import {
  formatYear,
  getShortCountryName,
  getPieceName,
} from '../../utils/pieceLabels';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  piece: DisplayPiece;
  image: ReactNode;
  onPress: () => void;
}

export function PieceCard({ piece, image, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { syncState } = piece;
  const name = getPieceName(piece, t);
  const country = getShortCountryName(piece, language);
  const year = formatYear(piece.year, t) ?? piece.yearLabel;
  const label = [
    name,
    country,
    year,
    syncState && t(`piece.syncStates.${syncState}`),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.card}>
      <View style={styles.imageArea}>{image}</View>
      <View style={styles.texts}>
        <Text
          variant="label"
          weight="semiBold"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}>
          {name}
        </Text>
        {/* A long country name is truncated before the year is. */}
        <View style={styles.origin}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.country}>
            {country}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.year}>
            {country && year ? `\u00A0· ${year}` : year}
          </Text>
        </View>
      </View>
      {syncState && (
        <View style={[styles.badge, styles[syncState]]}>
          {syncState === 'pending' ? (
            <Icon icon={CloudUpload} size={14} color="ink" />
          ) : (
            <Icon icon={CircleAlert} size={14} color="onPrimary" />
          )}
        </View>
      )}
    </Touchable>
  );
}
