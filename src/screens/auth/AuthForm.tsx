import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { Logo } from '../../components/Logo/Logo';
import { Screen } from '../../components/Screen/Screen';
import { ScrollContent } from '../../components/ScrollContent/ScrollContent';
import { Text } from '../../components/Text/Text';
import type { useSubmit } from '../../hooks/useZodForm';
import { useStyles } from './styles';

interface Props {
  title: string;
  subtitle: string;
  submitLabel: string;
  submission: ReturnType<typeof useSubmit>;
  /** Links and notes under the card. */
  secondaryContent?: ReactNode;
  children: ReactNode;
}

/** The frame of every form that asks for credentials. */
export function AuthForm({
  title,
  subtitle,
  submitLabel,
  submission,
  secondaryContent,
  children,
}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          {errorMessage !== undefined && (
            <FooterRow>
              <Banner tone="danger" message={errorMessage} />
            </FooterRow>
          )}
          <Button
            label={submitLabel}
            flexGrow={1}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }>
      <ScrollContent>
        <View style={styles.formHeader}>
          <View style={styles.formTitleRow}>
            <Logo size={56} />
            <Text role="heading" variant="title" style={styles.formTitle}>
              {title}
            </Text>
          </View>
          <Text color="textSecondary">{subtitle}</Text>
        </View>
        <Card style={styles.formCard}>{children}</Card>
        {secondaryContent}
      </ScrollContent>
    </Screen>
  );
}
