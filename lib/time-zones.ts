import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

const EXPORTER_TIME_ZONES = {
  'Asia/Shanghai': 'shanghai',
  'Asia/Hong_Kong': 'hongKong',
  'Asia/Taipei': 'taipei',
  'Asia/Ho_Chi_Minh': 'hoChiMinh',
  'Asia/Phnom_Penh': 'phnomPenh',
  'Asia/Jakarta': 'jakarta',
  'Asia/Yangon': 'yangon',
  'Asia/Dhaka': 'dhaka',
  'Asia/Kolkata': 'kolkata',
  'Asia/Karachi': 'karachi',
  'Asia/Tokyo': 'tokyo',
  'Asia/Dubai': 'dubai',
  'Europe/Istanbul': 'istanbul',
  'Africa/Cairo': 'cairo',
  'Europe/Berlin': 'berlin',
  'Europe/London': 'london',
  'America/New_York': 'newYork',
  'America/Los_Angeles': 'losAngeles',
  'Australia/Sydney': 'sydney',
} as const;

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'Asia/Shanghai';
}

/** The common zones by their translated city, preceded by the phone's zone and `currentZone` if they are not listed. */
export function listTimeZoneOptions(currentZone: string): { value: string; label: string }[] {
  const otherZones = [...new Set([getDeviceTimeZone(), currentZone])].filter((zone) => !(zone in EXPORTER_TIME_ZONES));
  return [
    ...otherZones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') })),
    ...Object.entries(EXPORTER_TIME_ZONES).map(([zone, city]) => ({ value: zone, label: t(`timeZones.${city}`) })),
  ];
}
