import type { ReactElement } from 'react';

import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { Notice } from '../ui/Notice';

const UNCONFIRMED_TEXT_KEYS = {
  start: 'home.commandFailure.startUnconfirmed',
  stop: 'device.stopUnconfirmed',
} as const;

export function CommandFailureNotice(): ReactElement | null {
  const failure = useDeviceState((state) => state.commandFailure);
  if (!failure) return null;
  const { commandName, code, isUnconfirmed } = failure;
  const textKey = isUnconfirmed
    ? UNCONFIRMED_TEXT_KEYS[commandName]
    : (`home.commandFailure.${commandName}` as const);
  return (
    <Notice
      tone="danger"
      title={getText(`${textKey}.title`)}
      message={getText(`${textKey}.message`)}
      code={code}
    />
  );
}
