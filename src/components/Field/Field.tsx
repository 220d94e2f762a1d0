import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { PrivateMark } from '../PrivateMark/PrivateMark';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Marks the value as read from the photo. */
  suggestionLabel?: string;
  /** Marks the value as never shown to anyone else. */
  isPrivate?: boolean;
}

/** The label, marks, hint and error around one form control. */
export function Field({
  label,
  hint,
  errorMessage,
  suggestionLabel,
  isPrivate,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <View style={styles.inline}>
          <Text variant="label" weight="semiBold" style={styles.headerText}>
            {label}
          </Text>
          {isPrivate && <PrivateMark />}
        </View>
        {suggestionLabel !== undefined && (
          <View style={styles.inline}>
            <Icon icon={Sparkles} size={13} color="positive" />
            <Text
              variant="caption"
              weight="semiBold"
              color="positive"
              style={styles.headerText}>
              {suggestionLabel}
            </Text>
          </View>
        )}
      </View>
      {children}
      {errorMessage !== undefined ? (
        <Text role="alert" aria-live="polite" variant="label" color="danger">
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
