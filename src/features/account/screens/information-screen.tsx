import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { Column } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';

export function InformationScreen({ route }: ScreenProps<'Information'>): ReactElement {
  const { t } = useTranslation('account');
  const { title, sections } = t(`information.${route.params.topic}`, { returnObjects: true });
  return (
    <Screen header={<StackHeader title={title} />}>
      {sections.map((section) => (
        <Card key={section.title}>
          <Column gap="xs">
            <AppText variant="heading" role="heading">
              {section.title}
            </AppText>
            <AppText>{section.body}</AppText>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
