import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { ChoiceRow } from '../../../components/choice-row';
import { DateField } from '../../../components/date-field';
import { Column, Row } from '../../../components/layout';
import { TextField } from '../../../components/text-field';
import type { Schemas } from '../../../core/api/types';
import { getCurrentDate } from '../../../core/format/calendar-date';
import { spacing } from '../../../theme/tokens';
import { MAX_VEHICLE_TEXT_LENGTH, VEHICLE_CLASSES } from '../domain/details';

const VEHICLE_TEXT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_VEHICLE_TEXT_LENGTH,
} as const;

interface DetailsFieldsProps {
  readonly details: Schemas['RequestDetails'];
  readonly onChange: (changes: Schemas['RequestDetails']) => void;
}

export function DeadlineField({
  details: { completionDeadline },
  error,
  onChange,
}: DetailsFieldsProps & { readonly error?: string }): ReactElement {
  const { t } = useTranslation('estimate');
  return (
    <Column gap="xs">
      <DateField
        label={t('details.deadline')}
        placeholder={t('details.noDeadline')}
        value={completionDeadline}
        minimumDate={getCurrentDate()}
        error={error}
        onChange={(date) => onChange({ completionDeadline: date })}
      />
      {completionDeadline ? (
        <Button
          compact
          variant="ghost"
          label={t('details.removeDeadline')}
          style={styles.removeButton}
          onPress={() => onChange({ completionDeadline: undefined })}
        />
      ) : (
        <AppText variant="secondary">{t('details.deadlineHint')}</AppText>
      )}
    </Column>
  );
}

export function VehicleDetailsFields({ details, onChange }: DetailsFieldsProps): ReactElement {
  const { t } = useTranslation(['estimate', 'account', 'damage']);
  const modelRef = useRef<TextInput>(null);
  return (
    <>
      <Row gap="md" align="flex-start">
        <Column fill>
          <TextField
            {...VEHICLE_TEXT_PROPS}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => modelRef.current?.focus()}
            label={t('account:fields.make')}
            value={details.vehicleMake ?? ''}
            onChangeText={(vehicleMake) => onChange({ vehicleMake })}
          />
        </Column>
        <Column fill>
          <TextField
            {...VEHICLE_TEXT_PROPS}
            ref={modelRef}
            returnKeyType="done"
            label={t('account:fields.model')}
            value={details.vehicleModel ?? ''}
            onChangeText={(vehicleModel) => onChange({ vehicleModel })}
          />
        </Column>
      </Row>
      <Column gap="none" role="radiogroup" aria-label={t('details.vehicleClass')}>
        <AppText variant="secondaryStrong">{t('details.vehicleClass')}</AppText>
        <AppText variant="secondary" style={styles.classHint}>
          {t('details.vehicleClassHint')}
        </AppText>
        {VEHICLE_CLASSES.map((vehicleClass) => (
          <ChoiceRow
            key={vehicleClass}
            role="radio"
            label={t(`damage:vehicleClasses.${vehicleClass}`)}
            description={t(`details.classExamples.${vehicleClass}`)}
            checked={vehicleClass === details.vehicleClass}
            onPress={() => onChange({ vehicleClass })}
          />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  classHint: { marginBottom: spacing.xs },
  removeButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.sm },
});
