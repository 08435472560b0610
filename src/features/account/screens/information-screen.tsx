import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { StackHeader } from '../../../components/header';
import { IconTile } from '../../../components/icon-tile';
import { Column, Divider, Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import type { ScreenProps } from '../../../core/navigation/routes';
import { INFORMATION_TOPICS } from '../components/information-topics';

export function InformationScreen({ route }: ScreenProps<'Information'>): ReactElement {
  const { t } = useTranslation('account');
  const { topic } = route.params;
  const { icon, lead, sections } = INFORMATION_TOPICS[topic];
  return (
    <Screen header={<StackHeader title={t(`information.${topic}.title`)} />}>
      <Card dark>
        <IconTile icon={icon} />
        <Column gap="xs">
          <AppText variant="display" color="textOnDark" role="heading">
            {t(`information.sections.${lead}.title`)}
          </AppText>
          <AppText color="textOnDarkSecondary">{t(`information.sections.${lead}.body`)}</AppText>
        </Column>
      </Card>
      <Card>
        <Column gap="lg">
          {sections.map((section, index) => (
            <Fragment key={section.name}>
              {index > 0 && <Divider />}
              <Column gap="sm">
                <Row gap="md">
                  <IconTile icon={section.icon} />
                  <AppText variant="heading" role="heading">
                    {t(`information.sections.${section.name}.title`)}
                  </AppText>
                </Row>
                <AppText color="textSecondary">
                  {t(`information.sections.${section.name}.body`)}
                </AppText>
              </Column>
            </Fragment>
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
