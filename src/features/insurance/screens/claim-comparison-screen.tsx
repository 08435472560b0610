import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { StackHeader } from '../../../components/header';
import { Column, Divider, Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { SegmentedControl } from '../../../components/segmented-control';
import { useFormatter } from '../../../core/format/use-formatter';
import type { ScreenProps } from '../../../core/navigation/routes';
import { useServices } from '../../../core/services';
import { ComparisonCard } from '../components/comparison-card';
import type { Fault } from '../domain/bonus-malus';
import { compareClaim } from '../domain/claim-comparison';
import { DEFAULT_DEDUCTIBLES, policySchema } from '../domain/policy-form';

const FAULTS: readonly Fault[] = ['driver', 'shared', 'none'];

export function ClaimComparisonScreen({ route }: ScreenProps<'ClaimComparison'>): ReactElement {
  const { repairCents, isGlassOnly } = route.params;
  const { t } = useTranslation('insurance');
  const { formatPrice } = useFormatter();
  const { preferencesStore } = useServices();
  const [fault, setFault] = useState<Fault>(isGlassOnly ? 'none' : 'driver');
  const { control } = useForm({
    mode: 'onTouched',
    resolver: zodResolver(policySchema),
    defaultValues: {
      deductible: DEFAULT_DEDUCTIBLES[isGlassOnly ? 'glass' : 'bodywork'],
      premium: '',
      coefficient: '',
      ...preferencesStore.getState().policy,
    },
  });
  const values = useWatch({ control });
  const { premium = '', coefficient = '' } = values;
  const policy = policySchema.safeParse(values).data;

  // The deductible depends on the damage. The other two serve for the next quote too.
  useEffect(() => {
    preferencesStore.setState({ policy: { premium, coefficient } });
  }, [preferencesStore, premium, coefficient]);

  function renderField(name: keyof typeof values, unit?: string): ReactElement {
    const rule = t(`fields.${name}.rule`);
    return (
      <FormTextField
        control={control}
        name={name}
        label={t(`fields.${name}.label`)}
        inputMode="decimal"
        returnKeyType="done"
        errorMessages={{ required: rule, invalid: rule, out_of_range: rule }}
        hint={name === 'coefficient' ? t('coefficientHint') : undefined}
        trailing={unit && <AppText color="textSecondary">{unit}</AppText>}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <Card>
        <Row justify="space-between">
          <AppText variant="overline">{t('repairPrice')}</AppText>
          <AppText variant="figure">{formatPrice(repairCents)}</AppText>
        </Row>
        <Divider />
        <Column gap="xs">
          <AppText variant="secondaryStrong">{t('fault')}</AppText>
          <SegmentedControl
            label={t('fault')}
            options={FAULTS.map((value) => ({ value, label: t(`faults.${value}`) }))}
            value={fault}
            onChange={setFault}
          />
          <AppText variant="secondary">{t(`faultHints.${fault}`)}</AppText>
        </Column>
        <Row gap="md" align="flex-start">
          <Column fill>{renderField('deductible', '€')}</Column>
          <Column fill>{renderField('premium', '€')}</Column>
        </Row>
        {renderField('coefficient')}
      </Card>
      {policy ? (
        <ComparisonCard comparison={compareClaim(repairCents, policy, fault)} fault={fault} />
      ) : (
        <Notice message={t('incomplete')} />
      )}
      <Section title={t('notesTitle')}>
        <Card>
          <AppText variant="bodyStrong">{t('declaration')}</AppText>
          <AppText variant="secondary">{t('footnote')}</AppText>
        </Card>
      </Section>
    </Screen>
  );
}
