import type { Conditions } from '@debei/core/schemas/weather';
import { isSnowLikely } from '@debei/core/weather/hint';
import { skyOf, wholeDegrees, type Sky } from '@debei/core/weather/sky';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudMoonRain from 'lucide-react-native/icons/cloud-moon-rain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';

const ICONS: Record<Sky, LucideIcon> = {
  sunny: Sun,
  mostlySunny: Sun,
  clear: Moon,
  mostlyClear: Moon,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  freezingFog: CloudFog,
  lightDrizzle: CloudDrizzle,
  drizzle: CloudDrizzle,
  heavyDrizzle: CloudDrizzle,
  freezingDrizzle: CloudHail,
  lightRain: CloudRain,
  rain: CloudRain,
  heavyRain: CloudRainWind,
  freezingRain: CloudHail,
  lightSnow: CloudSnow,
  snow: Snowflake,
  heavySnow: Snowflake,
  snowGrains: CloudSnow,
  lightShowers: CloudSunRain,
  showers: CloudSunRain,
  heavyShowers: CloudRainWind,
  snowShowers: CloudSnow,
  heavySnowShowers: Snowflake,
  thunderstorm: CloudLightning,
  heavyThunderstorm: CloudLightning,
  unknown: Thermometer,
};

const NIGHT_ICONS: Partial<Record<Sky, LucideIcon>> = {
  partlyCloudy: CloudMoon,
  lightShowers: CloudMoonRain,
  showers: CloudMoonRain,
};

export function skyIcon(conditions: Conditions): LucideIcon {
  const sky = skyOf(conditions);
  return (!conditions.isDay && NIGHT_ICONS[sky]) || ICONS[sky];
}

export const skyText = (t: TFunction, conditions: Conditions): string =>
  t(`weather.sky.${skyOf(conditions)}`);

/** "3°", or "−3°" with a true minus sign. */
export const degreesText = ({ tempC }: Conditions): string =>
  `${wholeDegrees(tempC)}°`.replace('-', '−');

/** What an icon with a figure says, for screen readers. */
export const spokenText = (t: TFunction, conditions: Conditions): string =>
  `${skyText(t, conditions)}, ${degreesText(conditions)}`;

/** "10% rain". A chance that is not known is left out; it is not 0%. */
export function chanceText(t: TFunction, conditions: Conditions): string | null {
  const percent = conditions.precipProb;
  if (percent === null) return null;
  return t(`weather.chance.${isSnowLikely(conditions) ? 'snow' : 'rain'}`, { percent });
}
