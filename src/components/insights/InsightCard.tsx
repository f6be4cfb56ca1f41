import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import type { InsightDescription } from '../../locales/describeInsights';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';

import { InsightBarRow } from './InsightBarRow';

interface InsightCardProps {
  description: InsightDescription;
  /** Shown under the heading. */
  children?: ReactNode;
}

export function InsightCard({ description, children }: InsightCardProps): ReactElement {
  const { label, heading, detail, barPairs, methodParagraphs } = description;
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const maxFraction = Math.max(
    ...barPairs.flatMap(({ first, second }) => [first.fraction, second.fraction]),
  );

  return (
    <Card label={label}>
      <AppText variant="heading" className="-mt-2.5">
        {heading}
      </AppText>
      {children}
      {barPairs.map(({ title, first, second }) => (
        <View key={title ?? label} className="gap-1">
          {title !== null && <AppText weight="bold">{title}</AppText>}
          <InsightBarRow bar={first} maxFraction={maxFraction} colorClass="bg-primary" />
          <InsightBarRow bar={second} maxFraction={maxFraction} colorClass="bg-accent" />
        </View>
      ))}
      {detail !== null && (
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      )}
      <Button
        variant="link"
        icon="info"
        label={getText('insights.method.title')}
        accessibilityLabel={getText('insights.method.buttonLabel', { label })}
        className="-mx-4 -my-2 self-start"
        onPress={() => setIsMethodOpen(true)}
      />
      {isMethodOpen && (
        <Sheet title={getText('insights.method.title')} onClose={() => setIsMethodOpen(false)}>
          <AppText variant="label">{label}</AppText>
          <AppText>{getText('insights.method.range')}</AppText>
          {methodParagraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Sheet>
      )}
    </Card>
  );
}
