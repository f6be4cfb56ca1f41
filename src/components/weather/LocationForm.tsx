import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { useWeatherState } from '../../hooks/useWeather';
import { getText } from '../../locales';
import { runInBackground } from '../../services/backgroundTask';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

interface LocationFormProps {
  onSelected?: () => void;
}

export function LocationForm({ onSelected }: LocationFormProps): ReactElement {
  return (
    <>
      <PhoneLocationOption onSelected={onSelected} />
      <ZipCodeOption onSelected={onSelected} />
    </>
  );
}

function PhoneLocationOption({ onSelected }: LocationFormProps): ReactElement {
  const { context, weather } = useUserServices();
  const selection = useMutation({
    mutationFn: () => weather.selectPhoneLocation(),
    onSuccess: (result) => {
      if (result === 'selected') onSelected?.();
    },
  });
  return (
    <>
      <Button
        label={getText('weather.location.usePhone')}
        icon="navigation"
        isBusy={selection.isPending}
        onPress={selection.mutate}
      />
      {selection.data === 'denied' ? (
        <Notice tone="warning" message={getText('weather.location.denied')}>
          <Button
            label={getText('common.openSystemSettings')}
            variant="surface"
            size="small"
            onPress={() =>
              runInBackground(context, 'openSystemSettings', context.openSystemSettings())
            }
            className="shrink grow"
          />
        </Notice>
      ) : (
        <Footnote text={getText('weather.location.privacy')} />
      )}
      {selection.isError && <Notice tone="danger" message={getText('common.saveFailed')} />}
    </>
  );
}

function ZipCodeOption({ onSelected }: LocationFormProps): ReactElement {
  const { weather } = useUserServices();
  const currentZipCode = useWeatherState(({ location }) => location?.zipCode);
  const [text, setText] = useState(currentZipCode ?? '');
  const selection = useMutation({
    mutationFn: (zipCodeText: string) => weather.selectZipCode(zipCodeText),
    onSuccess: (result) => {
      if (result === 'selected') onSelected?.();
    },
  });
  const result = selection.variables === text ? selection.data : undefined;
  return (
    <>
      <TextField
        label={getText('weather.location.zipCodeLabel')}
        value={text}
        errorMessage={
          result && result !== 'selected' ? getText(`weather.location.${result}`) : undefined
        }
        keyboardType="number-pad"
        autoComplete="postal-code"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setText}
        onSubmitEditing={() => selection.mutate(text)}
      />
      {selection.isError && <Notice tone="danger" message={getText('common.saveFailed')} />}
      <Button
        label={getText('weather.location.useZipCode')}
        variant="tonal"
        isBusy={selection.isPending}
        onPress={() => selection.mutate(text)}
      />
      <Footnote text={getText('weather.location.credit')} />
    </>
  );
}

function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" className="text-center">
      {text}
    </AppText>
  );
}
