import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: 'primary' | 'danger';
}

const ROW_CLASSES = 'flex-row items-center gap-3';

/** A row inside a `Card` that only informs. */
export function InfoRow(content: RowContentProps): ReactElement {
  return (
    <View accessible className={ROW_CLASSES}>
      <RowContent {...content} />
    </View>
  );
}

/** A row inside a `Card` that opens something. */
export function ListRow({
  onPress,
  ...content
}: RowContentProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} className={ROW_CLASSES}>
      <RowContent {...content} />
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

/** The whole row is the switch, because the platform's own switch is smaller than 48 points. */
export function SwitchRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      <View
        className={`w-14 rounded-full p-1 ${isOn ? 'items-end bg-primary' : 'items-start bg-track'}`}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${isOn ? 'bg-onPrimary' : 'bg-textMuted'}`}
        >
          {isOn && <Icon name="check" size={14} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

function RowContent({ icon, title, subtitle, tone = 'primary' }: RowContentProps): ReactNode {
  return (
    <>
      <IconCircle icon={icon} tone={tone} size={40} />
      <View className="flex-1">
        <AppText weight="bold" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}
