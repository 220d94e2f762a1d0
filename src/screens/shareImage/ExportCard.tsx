import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/Gradient/Gradient';
import { StageGradient } from '../../components/Gradient/StageGradient';
import { Logo } from '../../components/Logo/Logo';
import { PieceImage } from '../../components/PieceImage/PieceImage';
import { PiecePlaceholder } from '../../components/PieceImage/PiecePlaceholder';
import { Text } from '../../components/Text/Text';
import { useLanguage } from '../../i18n/useLanguage';
import { ColorSchemeContext } from '../../styles';
import type { DisplayPhoto, DisplayPiece } from '../../types/piece';
import { formatOrigin, getPieceName } from '../../utils/pieceLabels';
import { CARD_PHOTO_SIZE, toPoints, useCardStyles } from './cardStyles';
import type { ExportPhoto } from './useExportPhoto';

const SHORT_NAME_LENGTH = 20;
const SHORT_ORIGIN_LENGTH = 28;

/** The only fields that a card can show. */
type CardPiece = Pick<
  DisplayPiece,
  | 'type'
  | 'denomination'
  | 'title'
  | 'country'
  | 'countryCode'
  | 'year'
  | 'yearLabel'
  | 'condition'
>;

interface CardTextProps extends ComponentProps<typeof Text> {
  /** The font size in pixels of the exported image. */
  pixelSize: number;
}

function CardText({ pixelSize, style, ...textProps }: CardTextProps) {
  const fontSize = toPoints(pixelSize);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize, lineHeight: fontSize * 1.22 }, style]}
      {...textProps}
    />
  );
}

function CardCaption({ piece }: { piece: CardPiece }) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const name = getPieceName(piece, t);
  const origin = formatOrigin(piece, useLanguage(), t);
  const isShort =
    name.length <= SHORT_NAME_LENGTH && origin.length <= SHORT_ORIGIN_LENGTH;
  return (
    <View style={styles.caption}>
      <Gradient />
      <View style={styles.names}>
        <CardText
          pixelSize={isShort ? 88 : 50}
          weight="bold"
          color="ink"
          numberOfLines={3}>
          {name}
        </CardText>
        {origin !== '' && (
          <CardText
            pixelSize={isShort ? 46 : 34}
            weight="medium"
            color="inkSecondary"
            numberOfLines={3}>
            {origin}
          </CardText>
        )}
      </View>
      {piece.condition && (
        <View style={styles.gradeTile}>
          <CardText pixelSize={64} weight="bold" color="onInk">
            {t(`piece.grades.${piece.condition}`)}
          </CardText>
          <CardText pixelSize={26} weight="medium" color="onStage">
            {t('piece.fields.condition')}
          </CardText>
        </View>
      )}
    </View>
  );
}

interface Props {
  piece: CardPiece;
  photo: DisplayPhoto | undefined;
  exportPhoto: ExportPhoto;
}

function CardPhoto({ piece, photo, exportPhoto }: Props) {
  const { rendition, uri } = exportPhoto;
  if (!photo || !rendition) {
    return (
      <PiecePlaceholder
        type={piece.type}
        denomination={piece.denomination}
        size={toPoints(620)}
      />
    );
  }
  return uri === null ? null : (
    <PieceImage
      key={uri}
      photo={photo}
      layers={[{ rendition, uri }]}
      aspectRatio={CARD_PHOTO_SIZE.width / CARD_PHOTO_SIZE.height}
      onLoad={exportPhoto.reportLoad}
      onError={exportPhoto.reportDecodeError}
    />
  );
}

/** The shared card. It is the same in both colour schemes and any font scale. */
export function ExportCard({ piece, photo, exportPhoto }: Props) {
  const { t } = useTranslation();
  const styles = useCardStyles();
  // Without a denomination, the caption already shows the title.
  const title = piece.denomination === null ? null : piece.title;
  return (
    <ColorSchemeContext value="light">
      <StageGradient />
      <View style={styles.header}>
        <Logo size={toPoints(60)} />
        <CardText pixelSize={42} weight="bold" color="onStage">
          exergo
        </CardText>
        <CardText
          pixelSize={34}
          weight="medium"
          color="onStageSecondary"
          align="right"
          style={styles.title}>
          {title ?? t(`piece.types.${piece.type}`)}
        </CardText>
      </View>
      <View style={styles.stage}>
        <CardPhoto piece={piece} photo={photo} exportPhoto={exportPhoto} />
      </View>
      <CardCaption piece={piece} />
    </ColorSchemeContext>
  );
}
