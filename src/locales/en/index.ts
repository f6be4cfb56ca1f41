import { account } from './account';
import { backup } from './backup';
import { calibration } from './calibration';
import { checkIn } from './checkIn';
import { common } from './common';
import { dayDetail } from './dayDetail';
import { device } from './device';
import { home } from './home';
import { insights } from './insights';
import { metrics } from './metrics';
import { pairing } from './pairing';
import { reminder } from './reminder';
import { report } from './report';
import { settings } from './settings';
import { sleep } from './sleep';
import { therapySettings } from './therapySettings';
import { trendCards } from './trendCards';
import { trends } from './trends';
import { weather } from './weather';
import { welcome } from './welcome';

export const en = {
  account,
  backup,
  calibration,
  checkIn,
  common,
  dayDetail,
  device,
  home,
  insights,
  metrics,
  pairing,
  reminder,
  report,
  settings,
  sleep,
  therapySettings,
  trendCards,
  trends,
  weather,
  welcome,
};
