import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/button';
import { ChoiceRow } from '../../../components/choice-row';
import { Column } from '../../../components/layout';
import { Sheet } from '../../../components/sheet';
import { toggleItem } from '../../../core/forms/toggle-item';
import { WEEKDAYS, type Weekday } from '../domain/template';

interface CopyDayButtonProps {
  readonly source: Weekday;
  readonly onCopy: (targets: readonly Weekday[]) => void;
}

export function CopyDayButton({ source, onCopy }: CopyDayButtonProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [targets, setTargets] = useState<readonly Weekday[]>([]);

  return (
    <Column gap="none">
      <Button
        compact
        variant="ghost"
        icon={Copy}
        label={t('copy.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet visible={isSheetOpen} title={t('copy.title')} onClose={() => setIsSheetOpen(false)}>
        <AppText color="textSecondary">{t('copy.message')}</AppText>
        <Column gap="none">
          {WEEKDAYS.filter((weekday) => weekday !== source).map((weekday) => (
            <ChoiceRow
              key={weekday}
              role="checkbox"
              label={t(`weekdays.${weekday}`)}
              checked={targets.includes(weekday)}
              onPress={() => setTargets(toggleItem(targets, weekday))}
            />
          ))}
        </Column>
        <Button
          label={t('copy.submit')}
          disabled={targets.length === 0}
          onPress={() => {
            onCopy(targets);
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </Column>
  );
}
