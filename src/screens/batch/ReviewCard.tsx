import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { useShowError } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch } from '../../store/hooks';
import {
  acceptSuggestions,
  dismissSuggestion,
} from '../../store/thunks/suggestions';
import { useTheme } from '../../styles';
import type { LocalPiece } from '../../types/piece';
import { formatOrigin, getPieceName } from '../../utils/pieceLabels';
import { getReviewStatus, getSuggestedFields } from '../../utils/suggestions';
import { joinParts } from '../../utils/text';
import { PieceThumbnail } from '../common/PieceThumbnail';
import { styles } from './styles';

/** A piece that the server reads, with its suggestion once there is one. */
export function ReviewCard({ piece }: { piece: LocalPiece }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const status = getReviewStatus(piece);
  if (status === null) {
    return null;
  }

  const isSuggested = status === 'suggested';
  const isFinished = isSuggested || status === 'unread';
  const preview = { ...piece, ...getSuggestedFields(piece) };
  const details = joinParts([
    formatOrigin(preview, language, t),
    preview.condition && t(`piece.grades.${preview.condition}`),
  ]);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PieceThumbnail piece={piece} size={64} />
        <View accessible style={styles.texts}>
          <Text
            variant="caption"
            weight="semiBold"
            color={isSuggested ? 'positive' : 'textSecondary'}>
            {t(`batch.statuses.${status}`)}
          </Text>
          <Text weight="semiBold">{getPieceName(preview, t)}</Text>
          {details !== '' && (
            <Text variant="label" color="textSecondary">
              {details}
            </Text>
          )}
        </View>
        {status === 'reading' && <ActivityIndicator color={colors.positive} />}
        {isFinished && (
          <View style={styles.dismissButton}>
            <IconButton
              icon={X}
              label={t('batch.dismiss')}
              variant="plain"
              onPress={() =>
                dispatch(dismissSuggestion(piece)).catch(showError)
              }
            />
          </View>
        )}
      </View>
      {isFinished && (
        <View style={styles.row}>
          <Button
            label={t(isSuggested ? 'batch.correct' : 'batch.fillIn')}
            variant="secondary"
            flexGrow={1}
            onPress={() =>
              navigation.navigate('PieceEditor', {
                mode: 'edit',
                pieceId: piece.id,
              })
            }
          />
          {isSuggested && (
            <Button
              label={t('batch.accept')}
              variant="accent"
              flexGrow={1}
              onPress={() =>
                dispatch(acceptSuggestions([piece])).catch(showError)
              }
            />
          )}
        </View>
      )}
    </Card>
  );
}
