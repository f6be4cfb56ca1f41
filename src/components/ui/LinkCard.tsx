import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '../../theme/tokens';

import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface LinkCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** `onDark` draws the card on the brand gradient, as a call to action. */
  tone?: Tone;
}

export function LinkCard({
  icon,
  title,
  subtitle,
  onPress,
  tone = 'primary',
}: LinkCardProps): ReactElement {
  const isProminent = tone === 'onDark';
  const color = isProminent ? 'onDark' : 'text';
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      className={`flex-row items-center gap-3.5 overflow-hidden rounded-card px-5 py-[18px] ${isProminent ? 'bg-headerEnd' : 'border border-border bg-surface'}`}
      style={{ boxShadow: CARD_SHADOW }}
    >
      {isProminent && <BrandGradient />}
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="heading" color={color}>
          {title}
        </AppText>
        <AppText variant="secondary" color={isProminent ? 'onDark' : 'textMuted'}>
          {subtitle}
        </AppText>
      </View>
      <Icon name={isProminent ? 'arrow-right' : 'chevron-right'} color={color} />
    </Touchable>
  );
}
