import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useUserServices } from '../../contexts/ServicesContext';
import type { PressureBannerState } from '../../domain/pressureBanner';
import { useDeviceState } from '../../hooks/useDeviceState';
import { getText } from '../../locales';
import { formatSignedNumber } from '../../locales/format';
import type { QueuedOutcome } from '../../services/device/CommandQueue';
import { Button } from '../ui/Button';
import { LinkCard } from '../ui/LinkCard';
import { Notice } from '../ui/Notice';
import { showSaveFailedToast } from '../ui/toast';

import { describeBanner } from './describeBanner';

type Offer = Extract<PressureBannerState, { targetOffset: number }>;

export function PressureBanner({ banner }: { banner: PressureBannerState }): ReactElement {
  const offset = useDeviceState(({ paired }) => paired?.settings.intensityOffset);
  // The key discards a failure once the offset changes, as when a later status confirms the change.
  return <BannerContent key={offset} banner={banner} />;
}

function BannerContent({ banner }: { banner: PressureBannerState }): ReactElement {
  const navigation = useNavigation();
  const { weather, weatherAdjustment } = useUserServices();
  const isChangeInFlight = useDeviceState((state) => state.requestedOffset !== null);
  const change = useMutation({
    mutationFn: (offer: Offer) =>
      offer.kind === 'increaseOffered'
        ? weatherAdjustment.applyIncrease(offer.targetOffset)
        : weatherAdjustment.revertIncrease(),
    onSuccess: (outcome, { targetOffset }) => {
      if (outcome.kind !== 'confirmed') return;
      const offset = formatSignedNumber(targetOffset);
      AccessibilityInfo.announceForAccessibility(getText('weather.banner.confirmed', { offset }));
    },
    onError: showSaveFailedToast,
  });
  const dismissal = useMutation({
    mutationFn: (isDismissed: boolean) => weather.setBannerDismissed(isDismissed),
    onError: showSaveFailedToast,
  });

  if (banner.kind === 'dismissed') {
    return (
      <LinkCard
        icon="trending-down"
        tone="warning"
        title={getText('weather.banner.dropTitle')}
        subtitle={getText('weather.banner.show')}
        onPress={() => dismissal.mutate(false)}
      />
    );
  }
  if (banner.kind === 'increaseApplied') return <Notice {...describeBanner(banner)} />;

  return (
    <>
      <Notice {...describeBanner(banner)}>
        {banner.kind !== 'increaseBlocked' && (
          <Button
            label={getOfferLabel(banner)}
            isBusy={change.isPending}
            isDisabled={
              (isChangeInFlight && !change.isPending) ||
              (banner.kind === 'returnOffered' && banner.block !== null)
            }
            onPress={() => change.mutate(banner)}
            className="shrink grow"
          />
        )}
        {banner.kind === 'increaseBlocked' && banner.block === 'adjustmentOff' && (
          <Button
            label={getText('weather.banner.openSettings')}
            variant="surface"
            onPress={() => navigation.navigate('TherapySettings')}
            className="shrink grow"
          />
        )}
        {banner.kind !== 'returnOffered' && (
          <Button
            label={getText(
              `weather.banner.${banner.kind === 'increaseOffered' ? 'notNow' : 'hide'}`,
            )}
            variant="surface"
            onPress={() => dismissal.mutate(true)}
            isDisabled={change.isPending}
            className="shrink grow"
          />
        )}
      </Notice>
      {change.data && <OutcomeNotice outcome={change.data} />}
    </>
  );
}

function getOfferLabel({ kind, offset, targetOffset }: Offer): string {
  return kind === 'increaseOffered'
    ? getText('weather.banner.apply', { increase: formatSignedNumber(targetOffset - offset) })
    : getText('weather.banner.goBack', { targetOffset: formatSignedNumber(targetOffset) });
}

function OutcomeNotice({ outcome }: { outcome: QueuedOutcome }): ReactElement | null {
  if (outcome.kind === 'confirmed') return null;
  if (outcome.kind === 'discarded') {
    return <Notice tone="neutral" message={getText('weather.banner.discarded')} />;
  }
  return (
    <Notice tone="danger" message={getText(`home.intensity.${outcome.kind}`)} code={outcome.code} />
  );
}
