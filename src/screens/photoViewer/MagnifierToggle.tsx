import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { LENS_MAGNIFICATION } from '../../utils/lensGeometry';
import { useStyles } from './styles';

interface Props {
  isOn: boolean;
  isDisabled: boolean;
  /** Shows the icon without the label. */
  isCompact: boolean;
  onChange: (isOn: boolean) => void;
}

export function MagnifierToggle({
  isOn,
  isDisabled,
  isCompact,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('viewer.magnifier', { magnification: LENS_MAGNIFICATION });
  const color = isOn ? 'ink' : 'onStage';
  return (
    <View style={[styles.controlBackground, styles.shrinkingControl]}>
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={[
          styles.toggle,
          !isCompact && styles.labelledToggle,
          isOn && styles.checkedToggle,
        ]}>
        <Icon icon={Search} color={color} />
        {!isCompact && (
          <Text weight="semiBold" color={color} style={styles.shrinkingControl}>
            {label}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
