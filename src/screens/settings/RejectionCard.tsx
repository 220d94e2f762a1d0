import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { Text } from '../../components/Text/Text';
import { useShowError } from '../../hooks/useErrorMessage';
import { useAppDispatch } from '../../store/hooks';
import { discardRejection } from '../../store/thunks/pieces';
import type { Rejection } from '../../types/sync';
import { getPieceName } from '../../utils/pieceLabels';
import { PieceThumbnail } from '../common/PieceThumbnail';
import { useStyles } from './styles';

export function RejectionCard({ rejection }: { rejection: Rejection }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = getPieceName(rejection.piece, t);

  function discardChange() {
    setIsConfirming(false);
    dispatch(discardRejection(rejection.id)).catch(showError);
  }

  return (
    <Card style={styles.rejection}>
      <View accessible style={styles.row}>
        <PieceThumbnail piece={rejection.piece} size={52} />
        <View style={styles.fill}>
          <Text weight="semiBold">{name}</Text>
          <Text variant="label" color="danger">
            {t(`errors.${rejection.reason}`)}
          </Text>
        </View>
      </View>
      <View style={styles.buttonRow}>
        <Button
          label={t('common.discard')}
          variant="danger"
          flexGrow={1}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('sync.keep')}
          variant="secondary"
          flexGrow={1}
          onPress={() =>
            navigation.navigate('PieceEditor', {
              mode: 'keepRejection',
              rejectionId: rejection.id,
            })
          }
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { name })}
          confirmLabel={t('sync.discardChange')}
          onConfirm={discardChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
