import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatShareCode } from '../../utils/shareCode';
import { Button } from '../Button/Button';
import { GradientCard } from '../GradientCard/GradientCard';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  code: string;
  onCopy: () => void;
  onSend: () => void;
}

export function ShareCodeCard({ code, onCopy, onSend }: Props) {
  const { t } = useTranslation();
  const spelledCode = Array.from(code).join(' ');
  return (
    <GradientCard style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={`${t('sharing.code.label')}: ${spelledCode}`}>
        <Text
          variant="label"
          weight="medium"
          color="inkSecondary"
          align="center">
          {t('sharing.code.label')}
        </Text>
        <Text variant="display" color="ink" align="center" style={styles.code}>
          {formatShareCode(code, ' ')}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('sharing.code.copy')}
          icon={Copy}
          variant="ink"
          flexGrow={1}
          onPress={onCopy}
        />
        <Button
          label={t('sharing.code.send')}
          icon={Send}
          variant="white"
          flexGrow={1}
          onPress={onSend}
        />
      </View>
    </GradientCard>
  );
}
