import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, useTheme } from '../../styles';
import { MAX_SEARCH_LENGTH } from '../../utils/text';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { useStyles } from './styles';

interface Props {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

/** Fills the free width of a row. */
export function SearchField({ value, placeholder, onChangeText }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearText')}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
