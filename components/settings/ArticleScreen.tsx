import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/layout';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function ArticleScreen({ name }: { name: 'sources' | 'privacy' | 'terms' }) {
  const { t } = useTranslation();
  const sections = t(`articles.${name}.sections`, { returnObjects: true });
  return (
    <Screen header={<Header title={t(`articles.${name}.title`)} />}>
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Column gap="xs">
            <Text role="heading" variant="headline">
              {heading}
            </Text>
            <Text tone="secondary">{body}</Text>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
