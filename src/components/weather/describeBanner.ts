import type { PressureBannerState } from '../../domain/pressureBanner';
import { getText } from '../../locales';
import { formatSignedNumber } from '../../locales/format';
import type { IconName } from '../ui/Icon';

interface BannerDescription {
  tone: 'warning' | 'success' | 'primary';
  icon: IconName;
  title: string;
  message: string;
}

export function describeBanner(
  banner: Exclude<PressureBannerState, { kind: 'dismissed' }>,
): BannerDescription {
  switch (banner.kind) {
    case 'increaseOffered':
      return describeDrop(
        banner.dropHpa,
        getText('weather.banner.offer', {
          offset: formatSignedNumber(banner.offset),
          targetOffset: formatSignedNumber(banner.targetOffset),
        }),
      );
    case 'increaseBlocked':
      return describeDrop(banner.dropHpa, getText(`weather.banner.block.${banner.block}`));
    case 'increaseApplied':
      return {
        tone: 'success',
        icon: 'check-circle',
        title: getText('weather.banner.appliedTitle', {
          offset: formatSignedNumber(banner.offset),
        }),
        message: getText('weather.banner.appliedMessage', {
          drop: banner.dropHpa,
          previousOffset: formatSignedNumber(banner.previousOffset),
        }),
      };
    case 'returnOffered':
      return {
        tone: 'primary',
        icon: 'rotate-ccw',
        title: getText(`weather.banner.${banner.isSteady ? 'steadyTitle' : 'stillRaisedTitle'}`),
        message: getText('weather.banner.returnMessage', {
          offset: formatSignedNumber(banner.offset),
          advice: getText(
            banner.block ? `weather.banner.block.${banner.block}` : 'weather.banner.returnOffer',
          ),
        }),
      };
  }
}

function describeDrop(dropHpa: number, advice: string): BannerDescription {
  return {
    tone: 'warning',
    icon: 'trending-down',
    title: getText('weather.banner.dropTitle'),
    message: getText('weather.banner.dropMessage', { drop: dropHpa, advice }),
  };
}
