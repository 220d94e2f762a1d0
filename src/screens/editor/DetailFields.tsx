import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldRow } from '../../components/Field/FieldRow';
import { FormTextField } from '../../components/Field/FormTextField';
import type { TextFieldProps } from '../../components/Field/TextField';
import { Icon } from '../../components/Icon/Icon';
import { Text } from '../../components/Text/Text';
import { Touchable } from '../../components/Touchable/Touchable';
import { size, spacing } from '../../styles';
import type { PieceForm } from './types';

/** In the order that the return key follows. */
const FIELD_NAMES = [
  'notes',
  'acquiredFrom',
  'acquiredAt',
  'storageLocation',
  'title',
  'catalogReference',
  'quantity',
  'yearLabel',
  'gradeLabel',
  'mintMark',
  'composition',
  'serialNumber',
] as const;

export function DetailFields({ form }: { form: PieceForm }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && FIELD_NAMES.some(name => errors[name])) {
    setIsExpanded(true);
  }

  function renderField(
    name: (typeof FIELD_NAMES)[number],
    fieldProps: Partial<TextFieldProps> = {},
  ) {
    return (
      <FormTextField
        form={form}
        name={name}
        nextName={
          fieldProps.multiline
            ? undefined
            : FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1]
        }
        label={t(`piece.fields.${name}`)}
        placeholder={t(`editor.examples.${name}`)}
        {...fieldProps}
      />
    );
  }

  const codeProps = {
    autoCapitalize: 'characters',
    autoCorrect: false,
  } as const;
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <Text weight="semiBold">{t('editor.moreDetails')}</Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && (
        <>
          {renderField('notes', { isPrivate: true, multiline: true })}
          {renderField('acquiredFrom', { isPrivate: true })}
          <FieldRow>
            {renderField('acquiredAt', {
              isPrivate: true,
              keyboardType: 'numbers-and-punctuation',
            })}
            {renderField('storageLocation', { isPrivate: true })}
          </FieldRow>
          {renderField('title')}
          <FieldRow>
            {renderField('catalogReference', codeProps)}
            {renderField('quantity', { inputMode: 'numeric' })}
          </FieldRow>
          <FieldRow>
            {renderField('yearLabel', codeProps)}
            {renderField('gradeLabel', codeProps)}
          </FieldRow>
          <FieldRow>
            {renderField('mintMark', { autoCorrect: false })}
            {renderField('composition')}
          </FieldRow>
          {renderField('serialNumber', { ...codeProps, isPrivate: true })}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
    minHeight: size.touchTarget,
  },
});
